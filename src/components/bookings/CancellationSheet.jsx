import { useCancelBooking, useCancellationPreview } from '../../hooks/bookings/useBookings';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ConfirmationSheet } from '../ConfirmationSheet';
import { QueryView } from '../QueryView';
import { SkeletonList } from '../SkeletonList';

import { CancellationPreview } from './CancellationPreview';

/** Shows what cancelling or leaving a `booking` returns, and does it on confirmation. */
export function CancellationSheet({ booking, onClose }) {
  const isOnline = useIsOnline();
  const previewQuery = useCancellationPreview(booking.id);
  const cancelMutation = useCancelBooking(booking);
  const preview = previewQuery.data;
  const verb = booking.isBooker ? 'Cancel' : 'Leave';
  const isRefundExpected = Boolean(preview?.isRefundable);
  const isPaymentForfeited = !isRefundExpected && preview?.items.length > 0;

  function handleError(error) {
    if (error.code === 'refund_changed') {
      previewQuery.refetch();
    }
  }

  return (
    <ConfirmationSheet
      isOpen
      onClose={onClose}
      title={`${verb} this booking?`}
      confirmLabel={isPaymentForfeited ? `${verb} without a refund` : `${verb} booking`}
      cancelLabel="Keep it"
      onConfirm={() =>
        cancelMutation.mutate({ isRefundExpected }, { onSuccess: onClose, onError: handleError })
      }
      isLoading={cancelMutation.isPending}
      isDisabled={!isOnline || !preview || previewQuery.isFetching}
      error={cancelMutation.error}
    >
      <QueryView
        query={previewQuery}
        skeleton={<SkeletonList rowCount={1} />}
        offlineMessage="Changes need a connection."
      >
        {() => <CancellationPreview preview={preview} />}
      </QueryView>
    </ConfirmationSheet>
  );
}
