import { describeSkippedEntitlement } from '../../utils/checkout/coverage';
import { Notice } from '../Notice';

function describePrivateHire(lines) {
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
      {booking?.isBooker && booking.session.pricingUnit === 'booking' && (
        <Notice
          tone="info"
          icon="account-group-outline"
          title="Private hire"
          message={describePrivateHire(lines)}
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
