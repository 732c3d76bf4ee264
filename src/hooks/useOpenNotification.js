import { useBusinesses } from './useBusinesses';
import { useOpenBusiness } from './useOpenBusiness';
import { requestNavigation } from '../stores/navigationStore';

/** The screen for each id that a notification can carry. The first id present decides. */
const TARGETS = [
  { idName: 'chargeRequestId', routeName: 'ChargeRequest' },
  { idName: 'waitlistEntryId', routeName: 'Waitlist' },
  { idName: 'bookingId', routeName: 'BookingDetail' },
  { idName: 'entitlementId', routeName: 'EntitlementDetail' },
  { idName: 'orderId', routeName: 'Receipt' },
];

/** Returns a function that shows what a notification is about, in its business. */
export function useOpenNotification() {
  const { data: businesses, refetch } = useBusinesses();
  const openBusiness = useOpenBusiness();

  return async function openNotification(notification) {
    const findBusiness = (items) => items?.find(({ id }) => id === notification.businessId);
    // A business that has just added the user is not in the cached list yet.
    const business = findBusiness(businesses) ?? findBusiness((await refetch()).data);
    if (business) {
      openBusiness(business, getTargetRoute(notification));
    } else {
      requestNavigation({ route: { name: 'Inbox' } });
    }
  };
}

function getTargetRoute(notification) {
  const target = TARGETS.find(({ idName }) => notification[idName]);
  return (
    target && { name: target.routeName, params: { [target.idName]: notification[target.idName] } }
  );
}
