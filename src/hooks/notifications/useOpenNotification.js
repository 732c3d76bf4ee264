import { requestNavigation } from '../../stores/navigationStore';
import { useBusinesses } from '../businesses/useBusinesses';
import { useOpenBusiness } from '../businesses/useOpenBusiness';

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

function getTargetRoute({ chargeRequestId, waitlistEntryId, bookingId, entitlementId, orderId }) {
  const routes = [
    chargeRequestId && { name: 'ChargeRequest', params: { chargeRequestId } },
    waitlistEntryId && { name: 'Waitlist', params: { entryId: waitlistEntryId } },
    bookingId && { name: 'BookingDetail', params: { bookingId } },
    entitlementId && { name: 'EntitlementDetail', params: { entitlementId } },
    orderId && { name: 'Receipt', params: { orderId } },
  ];
  return routes.find(Boolean);
}
