import {
  cancelBooking,
  checkInBooking,
  getBooking,
  getCancellationPreview,
  leaveBooking,
  listBookings,
  listRescheduleOptions,
  rescheduleBooking,
} from '../../api/bookings';
import { getNextOptionsDate, mergeOptionPages } from '../../utils/bookings/rescheduleOptions';
import { useCachedHomeState } from '../home/useHome';
import { useBusinessMutation } from '../useApiMutation';
import { useBusinessPagedQuery, useBusinessQuery } from '../useApiQuery';
import { useServices } from '../useServices';

export function getBookingQueryKey({ id }) {
  return ['bookings', 'detail', id];
}

/**
 * The query of one booking, disabled while `bookingId` is undefined. Home's copy of the booking is
 * used whenever it is newer, so a booking that was never opened still shows its code offline.
 */
export function useBooking(bookingId) {
  const homeState = useCachedHomeState();
  const homeBooking = homeState?.data?.upcomingBookings.find(({ id }) => id === bookingId);
  const query = useBusinessQuery({
    queryKey: getBookingQueryKey({ id: bookingId }),
    request: (http) => getBooking(http, bookingId),
    persistence: 'recent',
    enabled: Boolean(bookingId),
  });

  if (homeBooking && homeState.dataUpdatedAt > query.dataUpdatedAt) {
    return { ...query, data: homeBooking, dataUpdatedAt: homeState.dataUpdatedAt };
  }
  return query;
}

/** Fetched on each mount and then only by `refetch`, so that the user confirms what they read. */
export function useCancellationPreview(bookingId) {
  return useBusinessQuery({
    queryKey: ['bookings', 'cancellationPreview', bookingId],
    request: (http) => getCancellationPreview(http, bookingId),
    staleTime: 'static',
    gcTime: 0,
  });
}

/** Cancels `booking` as its booker, or leaves it as a companion. Takes `{isRefundExpected}`. */
export function useCancelBooking(booking) {
  const sendRequest = booking.isBooker ? cancelBooking : leaveBooking;
  return useBusinessMutation({
    request: (http, body) => sendRequest(http, booking.id, body),
    getResultQueryKey: getBookingQueryKey,
  });
}

/** Takes the id of the new session. */
export function useRescheduleBooking(bookingId) {
  const { haptics } = useServices();
  return useBusinessMutation({
    request: (http, sessionId) => rescheduleBooking(http, bookingId, sessionId),
    getResultQueryKey: getBookingQueryKey,
    onSuccess: () => haptics.notifySuccess(),
  });
}

export function useCheckIn(bookingId) {
  const { haptics } = useServices();
  return useBusinessMutation({
    request: (http) => checkInBooking(http, bookingId),
    getResultQueryKey: getBookingQueryKey,
    onSuccess: () => haptics.notifySuccess(),
  });
}

export function usePastBookings() {
  return useBusinessPagedQuery({
    queryKey: ['bookings', 'past'],
    request: (http, cursor) => listBookings(http, { period: 'past', cursor }),
    persistence: 'recent',
  });
}

/** The sessions that a booking can move to, soonest first. */
export function useRescheduleOptions(bookingId) {
  return useBusinessPagedQuery({
    queryKey: ['bookings', 'rescheduleOptions', bookingId],
    request: (http, date) => listRescheduleOptions(http, bookingId, date),
    getNextPageParam: getNextOptionsDate,
    select: ({ pages }) => mergeOptionPages(pages),
    staleTime: 0,
  });
}
