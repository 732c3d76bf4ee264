import { ChargeRequestScreen } from '../../screens/chargeRequests/ChargeRequestScreen';
import { ChargeRequestsScreen } from '../../screens/chargeRequests/ChargeRequestsScreen';
import { BookingConfirmedScreen } from '../../screens/checkout/BookingConfirmedScreen';
import { CheckoutScreen } from '../../screens/checkout/CheckoutScreen';
import { PayScreen } from '../../screens/checkout/PayScreen';
import { PurchaseConfirmedScreen } from '../../screens/checkout/PurchaseConfirmedScreen';

/** @type {import('./screenGroups').ScreenGroups} */
export const paymentScreens = {
  user: { Pay: PayScreen },
  business: {
    Checkout: CheckoutScreen,
    BookingConfirmed: BookingConfirmedScreen,
    PurchaseConfirmed: PurchaseConfirmedScreen,
    ChargeRequests: ChargeRequestsScreen,
    ChargeRequest: ChargeRequestScreen,
  },
};
