import { useActiveBusiness } from '../../hooks/useActiveBusiness';
import { describeRefundTerms } from '../../utils/bookings/bookingText';
import { describeCancelledCompanions } from '../../utils/bookings/participants';
import { Text } from '../Text';

import { RefundRows } from './RefundRows';

/** What the user gets back or loses by cancelling, and what happens to their companions. */
export function CancellationPreview({ preview }) {
  const { currencyDigits } = useActiveBusiness();
  const { isRefundable, items, companions } = preview;

  return (
    <>
      <Text color="textSecondary">{describeRefundTerms(preview)}</Text>
      <RefundRows refunds={items} isRefundable={isRefundable} currencyDigits={currencyDigits} />
      {companions.length > 0 && (
        <Text variant="caption" color="textSecondary">
          {describeCancelledCompanions(companions, isRefundable)}
        </Text>
      )}
    </>
  );
}
