import { describeSkippedEntitlement } from '../../utils/checkout/coverage';
import { isPrivateHire } from '../../utils/schedule/sessionState';
import { Notice } from '../Notice';

function describePrivateHirePayment(lines) {
  if (lines.some(({ isAdvance }) => isAdvance)) {
    return 'You pay it all now, and get each companion’s share back when they pay.';
  }
  return 'One price for your group. Nobody else can book this time.';
}

/** Explains a `quote`: how a private hire is shared, and why a pack or pass did not apply. */
export function QuoteNotes({ quote, booking }) {
  const { lines, skippedEntitlements } = quote;

  return (
    <>
      {booking?.isBooker && isPrivateHire(booking.session) && (
        <Notice
          tone="info"
          icon="account-group-outline"
          title="Private hire"
          message={describePrivateHirePayment(lines)}
        />
      )}
      {skippedEntitlements.length > 0 && (
        <Notice
          icon="cards-outline"
          message={skippedEntitlements.map(describeSkippedEntitlement).join('\n')}
        />
      )}
    </>
  );
}
