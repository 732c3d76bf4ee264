import { BookingDetailScreen } from '../../screens/bookings/BookingDetailScreen';
import { RescheduleScreen } from '../../screens/bookings/RescheduleScreen';
import { OrdersScreen } from '../../screens/orders/OrdersScreen';
import { ReceiptScreen } from '../../screens/orders/ReceiptScreen';
import { SignedWaiverScreen } from '../../screens/waivers/SignedWaiverScreen';
import { WaiverFormScreen } from '../../screens/waivers/WaiverFormScreen';
import { WaiversScreen } from '../../screens/waivers/WaiversScreen';
import { EntitlementDetailScreen } from '../../screens/wallet/EntitlementDetailScreen';
import { ProductsScreen } from '../../screens/wallet/ProductsScreen';
import { WalletScreen } from '../../screens/wallet/WalletScreen';

/** @type {import('./screenGroups').ScreenGroups} */
export const visitScreens = {
  tabs: { Wallet: WalletScreen },
  business: {
    BookingDetail: BookingDetailScreen,
    Reschedule: RescheduleScreen,
    Waivers: WaiversScreen,
    WaiverForm: WaiverFormScreen,
    SignedWaiver: SignedWaiverScreen,
    EntitlementDetail: EntitlementDetailScreen,
    Products: ProductsScreen,
    Orders: OrdersScreen,
    Receipt: ReceiptScreen,
  },
};
