import { StyleSheet, View } from 'react-native';

import { usePartyDraft } from '../../hooks/party/usePartyDraft';
import { useSession } from '../../hooks/schedule/useSessions';
import { useActiveBusiness } from '../../hooks/useActiveBusiness';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { spacing } from '../../theme';
import { getSessionDate } from '../../utils/schedule/scheduleDates';
import { isPrivateHire } from '../../utils/schedule/sessionState';
import { describeWaitlistTerms } from '../../utils/waitlist/waitlistText';
import { PushPermissionPrompt } from '../notifications/PushPermissionPrompt';
import { PartyEditor } from '../party/PartyEditor';
import { SessionPrice } from '../schedule/SessionPrice';
import { Screen } from '../Screen';
import { StaleDataNotice } from '../StaleDataNotice';
import { Text } from '../Text';
import { TitleBar } from '../TitleBar';

import { WaitlistFooter } from './WaitlistFooter';
import { WaitlistSessionCard } from './WaitlistSessionCard';
import { WaitlistStatus } from './WaitlistStatus';

/** The Waitlist screen for a `query` whose entry is waiting or offered. */
export function ActiveWaitlistEntry({ query, now }) {
  const entry = query.data;
  const isOffered = entry.status === 'offered';
  const { offerHoldMin } = useActiveBusiness();
  const isShortWindow = useIsShortWindow();
  const session = useSession(entry.sessionId, getSessionDate(entry.session)).data;
  const [companions, setCompanions] = usePartyDraft(entry.sessionId, entry.partySize);
  // Beside a party's size, the price of one line would read as the total.
  const hasPrice = session && (entry.partySize === 1 || isPrivateHire(session));

  return (
    <Screen
      header={<TitleBar title="Waitlist" />}
      footer={<WaitlistFooter entry={entry} companions={companions} />}
      onRefresh={query.refetch}
    >
      <StaleDataNotice query={query} />
      <View style={[styles.status, !isShortWindow && styles.paddedStatus]}>
        <WaitlistStatus entry={entry} now={now} />
      </View>
      <WaitlistSessionCard
        entry={entry}
        now={now}
        trailing={hasPrice && <SessionPrice session={session} />}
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
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.s },
  paddedStatus: { paddingTop: spacing.l },
});
