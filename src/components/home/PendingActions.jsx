import { useNavigation } from '@react-navigation/native';

import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { useServerTime } from '../../hooks/useServerTime';
import { formatDayTime } from '../../utils/dateTime';
import { formatTimeUntil } from '../../utils/duration';
import { joinDetails } from '../../utils/text';
import { CountdownTag } from '../CountdownTag';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';

/** What waits for the user's response, most urgent first. It renders nothing when there is none. */
export function PendingActions({ offers, chargeRequests, unsignedWaivers }) {
  const navigation = useNavigation();
  const now = useServerTime();
  const { formatMoney } = useMoneyFormat();

  return (
    <RowGroup>
      {offers.map(({ id, session, offerExpiresAt }) => (
        <ListRow
          key={id}
          icon="ticket-confirmation-outline"
          tone="success"
          title="A place opened up"
          subtitle={`${session.title}\n${formatDayTime(session.startsAt, now)}`}
          trailing={<CountdownTag expiresAt={offerExpiresAt} />}
          onPress={() => navigation.navigate('Waitlist', { waitlistEntryId: id })}
        />
      ))}
      {chargeRequests.map(({ id, amount, reason, expiresAt }) => (
        <ListRow
          key={id}
          icon="credit-card-clock-outline"
          tone="accent"
          title={`Approve ${formatMoney(amount)}?`}
          subtitle={joinDetails(reason, `expires ${formatTimeUntil(expiresAt, now)}`)}
          onPress={() => navigation.navigate('ChargeRequest', { chargeRequestId: id })}
        />
      ))}
      {unsignedWaivers.map(({ id, title }) => (
        <ListRow
          key={id}
          icon="draw"
          tone="info"
          title={`${title} to sign`}
          subtitle="Needed before you check in"
          onPress={() => navigation.navigate('WaiverForm', { waiverId: id })}
        />
      ))}
    </RowGroup>
  );
}
