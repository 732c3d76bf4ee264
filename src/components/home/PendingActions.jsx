import { useNavigation } from '@react-navigation/native';

import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { useServerTime } from '../../hooks/useServerTime';
import { formatTimeUntil } from '../../utils/duration';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { WaitlistEntryRow } from '../waitlist/WaitlistEntryRow';

/** What waits for the user's response, most urgent first. It renders nothing when there is none. */
export function PendingActions({ offers, chargeRequests, unsignedWaivers }) {
  const navigation = useNavigation();
  const now = useServerTime();
  const { formatMoney } = useMoneyFormat();

  return (
    <RowGroup>
      {offers.map((entry) => (
        <WaitlistEntryRow key={entry.id} entry={entry} />
      ))}
      {chargeRequests.map(({ id, amount, reason, expiresAt }) => (
        <ListRow
          key={id}
          icon="credit-card-clock-outline"
          tone="accent"
          title={`Approve ${formatMoney(amount)}?`}
          subtitle={`${reason}\nExpires ${formatTimeUntil(expiresAt, now)}`}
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
