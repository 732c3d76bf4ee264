import { formatZonedTime } from '../../utils/dateTime';
import { formatCountdown } from '../../utils/duration';
import { formatOrdinal } from '../../utils/text';
import { getOfferFractionLeft } from '../../utils/waitlist/waitlistState';
import { getOfferTitle } from '../../utils/waitlist/waitlistText';
import { PageHeading } from '../PageHeading';

import { ProgressRing } from './ProgressRing';

/** The countdown of an offered `entry`, or the position of a waiting one. */
export function WaitlistStatus({ entry, now }) {
  if (entry.status === 'offered') {
    return (
      <>
        <PageHeading overline="It’s your turn" title={getOfferTitle(entry)} align="center" />
        <ProgressRing
          role="timer"
          variant="accent"
          fraction={getOfferFractionLeft(entry, now)}
          value={formatCountdown(Date.parse(entry.offerExpiresAt) - now)}
          caption={`yours until ${formatZonedTime(entry.offerExpiresAt)}`}
        />
      </>
    );
  }

  return (
    <>
      <PageHeading
        overline="You’re on the waitlist"
        title={entry.position === 1 ? 'You’re next' : `${entry.position - 1} ahead of you`}
        align="center"
      />
      <ProgressRing
        variant="info"
        // The arc grows as the entry moves up, and never closes.
        fraction={0.9 / entry.position}
        value={formatOrdinal(entry.position)}
        caption="in line"
      />
    </>
  );
}
