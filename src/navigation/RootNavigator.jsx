import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useActiveBusinessId } from '../hooks/useActiveBusiness';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { EditProfileScreen } from '../screens/account/EditProfileScreen';
import { CodeScreen } from '../screens/auth/CodeScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { BookingDetailScreen } from '../screens/bookings/BookingDetailScreen';
import { RescheduleScreen } from '../screens/bookings/RescheduleScreen';
import { BusinessPickerScreen } from '../screens/businesses/BusinessPickerScreen';
import { ChargeRequestScreen } from '../screens/chargeRequests/ChargeRequestScreen';
import { ChargeRequestsScreen } from '../screens/chargeRequests/ChargeRequestsScreen';
import { BookingConfirmedScreen } from '../screens/checkout/BookingConfirmedScreen';
import { CheckoutScreen } from '../screens/checkout/CheckoutScreen';
import { PurchaseConfirmedScreen } from '../screens/checkout/PurchaseConfirmedScreen';
import { InboxScreen } from '../screens/notifications/InboxScreen';
import { OrdersScreen } from '../screens/orders/OrdersScreen';
import { ReceiptScreen } from '../screens/orders/ReceiptScreen';
import { PayScreen } from '../screens/paymentLinks/PayScreen';
import { SessionDetailScreen } from '../screens/schedule/SessionDetailScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { WaitlistScreen } from '../screens/waitlist/WaitlistScreen';
import { SignedWaiverScreen } from '../screens/waivers/SignedWaiverScreen';
import { WaiverFormScreen } from '../screens/waivers/WaiverFormScreen';
import { WaiversScreen } from '../screens/waivers/WaiversScreen';
import { EntitlementDetailScreen } from '../screens/wallet/EntitlementDetailScreen';
import { ProductsScreen } from '../screens/wallet/ProductsScreen';

import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

/** Registers only the screens that can work now. React Navigation closes the others. */
export function RootNavigator({ isSignedIn }) {
  const businessId = useActiveBusinessId();
  const signedInRouteName = businessId ? 'Tabs' : 'BusinessPicker';

  return (
    <Stack.Navigator
      initialRouteName={isSignedIn ? signedInRouteName : 'SignIn'}
      screenOptions={{ headerShown: false }}
    >
      {isSignedIn ? (
        <Stack.Group>
          <Stack.Screen name="BusinessPicker" component={BusinessPickerScreen} />
          <Stack.Screen name="AccountSettings" component={SettingsScreen} />
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          <Stack.Screen name="Inbox" component={InboxScreen} />
          <Stack.Screen name="Pay" component={PayScreen} />
        </Stack.Group>
      ) : (
        <Stack.Group>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="Code" component={CodeScreen} />
        </Stack.Group>
      )}
      {isSignedIn && businessId && (
        <Stack.Group navigationKey={businessId}>
          <Stack.Screen name="Tabs" component={TabNavigator} options={{ animation: 'fade' }} />
          <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
          <Stack.Screen name="Waitlist" component={WaitlistScreen} />
          <Stack.Screen name="Checkout" component={CheckoutScreen} />
          <Stack.Screen name="BookingConfirmed" component={BookingConfirmedScreen} />
          <Stack.Screen name="PurchaseConfirmed" component={PurchaseConfirmedScreen} />
          <Stack.Screen name="BookingDetail" component={BookingDetailScreen} />
          <Stack.Screen name="Reschedule" component={RescheduleScreen} />
          <Stack.Screen name="Waivers" component={WaiversScreen} />
          <Stack.Screen name="WaiverForm" component={WaiverFormScreen} />
          <Stack.Screen name="SignedWaiver" component={SignedWaiverScreen} />
          <Stack.Screen name="EntitlementDetail" component={EntitlementDetailScreen} />
          <Stack.Screen name="Products" component={ProductsScreen} />
          <Stack.Screen name="Orders" component={OrdersScreen} />
          <Stack.Screen name="Receipt" component={ReceiptScreen} />
          <Stack.Screen name="ChargeRequests" component={ChargeRequestsScreen} />
          <Stack.Screen name="ChargeRequest" component={ChargeRequestScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
