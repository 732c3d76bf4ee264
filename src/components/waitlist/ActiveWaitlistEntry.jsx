import { useActiveBusiness } from '../../hooks/useActiveBusiness';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNamePrompt } from '../../hooks/useNamePrompt';
import { usePartyDraft } from '../../hooks/usePartyDraft';
import { useSession } from '../../hooks/useSessions';
import { useClaimWaitlistOffer } from '../../hooks/useWaitlist';
import { describeBookingError } from '../../utils/party/partyErrors';
import { getSessionDate } from '../../utils/schedule/scheduleDates';
import { describeWaitlistTerms } from '../../utils/waitlist/waitlistText';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { PushPermissionPrompt } from '../notifications/PushPermissionPrompt';
import { NamePromptSheet } from '../party/NamePromptSheet';
import { PartyEditor } from '../party/PartyEditor';
import { SessionPrice } from '../schedule/SessionPrice';
import { Screen } from '../Screen';
import { ScreenFooter } from '../ScreenFooter';
import { StaleDataNotice } from '../StaleDataNotice';
import { Text } from '../Text';
import { TitleBar } from '../TitleBar';
import { LeaveWaitlistButton } from './LeaveWaitlistButton';
import { WaitlistSessionCard } from './WaitlistSessionCard';
import { WaitlistStatus } from './WaitlistStatus';

/** The Waitlist screen for a `query` whose entry is waiting or offered. */
export function ActiveWaitlistEntry({ query, now }) {
  const entry = query.data;
  const isOffered = entry.status === 'offered';
  const isOnline = useIsOnline();
  const { offerHoldMin } = useActiveBusiness();
  const session = useSession(entry.sessionId, getSessionDate(entry.session)).data;
  const [companions, setCompanions] = usePartyDraft(entry.sessionId, entry.partySize);
  const claimOffer = useClaimWaitlistOffer(entry.id);
  const [submitClaim, namePromptProps] = useNamePrompt(claimOffer.mutate);

  const footer = (
    <ScreenFooter caption={!isOnline && 'This needs a connection'}>
      {claimOffer.error && (
        <Notice tone="error" {...describeBookingError(claimOffer.error, companions)} />
      )}
      {isOffered && (
        <Button
          label="Claim"
          isLoading={claimOffer.isPending}
          isDisabled={!isOnline}
          onPress={() => submitClaim({ companions })}
        />
      )}
      <LeaveWaitlistButton entry={entry} isDisabled={!isOnline || claimOffer.isPending} />
    </ScreenFooter>
  );

  return (
    <Screen header={<TitleBar title="Waitlist" />} footer={footer} onRefresh={query.refetch}>
      <StaleDataNotice query={query} />
      <WaitlistStatus entry={entry} now={now} />
      <WaitlistSessionCard
        entry={entry}
        now={now}
        trailing={session && <SessionPrice session={session} />}
      />
      {isOffered && entry.partySize > 1 && (
        <PartyEditor
          session={entry.session}
          companions={companions}
          maxPartySize={entry.partySize}
          onChange={setCompanions}
        />
      )}
      {!isOffered && <PushPermissionPrompt reason="waitlist" />}
      <Text variant="caption" color="textSecondary" align="center">
        {describeWaitlistTerms(entry, offerHoldMin)}
      </Text>
      <NamePromptSheet {...namePromptProps} />
    </Screen>
  );
}
