import { useNamePrompt } from '../../hooks/account/useNamePrompt';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useClaimWaitlistOffer } from '../../hooks/waitlist/useWaitlist';
import { describeBookingError } from '../../utils/party/partyErrors';
import { describeClaim } from '../../utils/waitlist/waitlistText';
import { NamePromptSheet } from '../account/NamePromptSheet';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { ScreenFooter } from '../ScreenFooter';

import { LeaveWaitlistButton } from './LeaveWaitlistButton';

/** Leaves a waiting or offered `entry`, or claims its offer with `companions`. */
export function WaitlistFooter({ entry, companions }) {
  const isOnline = useIsOnline();
  const { mutate: claimOffer, error, isPending } = useClaimWaitlistOffer(entry.id);
  const [submitClaim, namePromptProps] = useNamePrompt(claimOffer);
  const claim = entry.status === 'offered' ? describeClaim(entry, companions.length + 1) : null;

  return (
    <ScreenFooter caption={isOnline ? claim?.caption : 'This needs a connection'}>
      {error && <Notice tone="error" {...describeBookingError(error, companions)} />}
      {claim && (
        <Button
          label={claim.label}
          isLoading={isPending}
          isDisabled={!isOnline}
          onPress={() => submitClaim({ companions })}
        />
      )}
      <LeaveWaitlistButton entry={entry} isDisabled={!isOnline || isPending} />
      <NamePromptSheet {...namePromptProps} />
    </ScreenFooter>
  );
}
