import { useState } from 'react';

import { usePartyDraft } from '../../hooks/party/usePartyDraft';
import { useServerTime } from '../../hooks/useServerTime';
import { getMaxPartySize } from '../../utils/party/partyRules';
import { getSessionAction } from '../../utils/schedule/sessionAction';
import { isPrivateHire } from '../../utils/schedule/sessionState';
import { PartyEditor } from '../party/PartyEditor';
import { Screen } from '../Screen';
import { StaleDataNotice } from '../StaleDataNotice';
import { Text } from '../Text';
import { PartySizeStepper } from '../waitlist/PartySizeStepper';

import { OverlapNotices } from './OverlapNotices';
import { SessionFacts } from './SessionFacts';
import { SessionFooter } from './SessionFooter';
import { SessionHero } from './SessionHero';
import { SessionStateNotice } from './SessionStateNotice';

/** Session detail for a `query` that has its session. */
export function SessionDetail({ query }) {
  const session = query.data;
  const now = useServerTime();
  const maxPartySize = getMaxPartySize(session);
  const [companions, setCompanions] = usePartyDraft(session.id, maxPartySize);
  const [waitlistPartySize, setWaitlistPartySize] = useState(1);

  const action = getSessionAction(session, { partySize: companions.length + 1, now });
  const isPartyEditable = maxPartySize > 1 && (action === 'book' || action === 'join_waitlist');
  // A waitlist entry needs only a size. Its companions can be named when the offer is claimed.
  const needsOnlyPartySize =
    action === 'join_waitlist' && companions.length === 0 && !isPrivateHire(session);
  // Replacing the editor when the session fills would discard a companion that is being typed.
  const [hadStepperOnMount] = useState(needsOnlyPartySize);
  const hasStepper = needsOnlyPartySize && hadStepperOnMount;
  const partySize = hasStepper ? waitlistPartySize : companions.length + 1;

  return (
    <Screen
      hero={<SessionHero session={session} />}
      footer={
        <SessionFooter
          session={session}
          action={action}
          companions={companions}
          partySize={partySize}
        />
      }
      onRefresh={query.refetch}
    >
      <StaleDataNotice query={query} />
      <SessionStateNotice session={session} action={action} partySize={partySize} />
      {action !== 'open_schedule' && <OverlapNotices session={session} />}
      <SessionFacts session={session} action={action} now={now} />
      {Boolean(session.description) && <Text color="textSecondary">{session.description}</Text>}
      {isPartyEditable && hasStepper && (
        <PartySizeStepper
          value={waitlistPartySize}
          maxValue={maxPartySize}
          onChange={setWaitlistPartySize}
        />
      )}
      {isPartyEditable && !hasStepper && (
        <PartyEditor
          session={session}
          companions={companions}
          maxPartySize={maxPartySize}
          onChange={setCompanions}
        />
      )}
    </Screen>
  );
}
