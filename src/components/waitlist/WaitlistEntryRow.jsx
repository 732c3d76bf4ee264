import { useNavigation } from '@react-navigation/native';

import { useServerTime } from '../../hooks/useServerTime';
import { formatDayTime } from '../../utils/dateTime';
import { formatOrdinal } from '../../utils/text';
import { getOfferTitle } from '../../utils/waitlist/waitlistText';
import { CountdownTag } from '../CountdownTag';
import { SessionSummary } from '../SessionSummary';
import { Tag } from '../Tag';

/** A `RowGroup` row for a waiting or offered `entry`. It opens the Waitlist screen. */
export function WaitlistEntryRow({ entry }) {
  const navigation = useNavigation();
  const dayTime = formatDayTime(entry.session.startsAt, useServerTime());
  const isOffered = entry.status === 'offered';

  return (
    <SessionSummary
      session={entry.session}
      subtitle={isOffered ? `${getOfferTitle(entry)}\n${dayTime}` : dayTime}
      trailing={
        isOffered ? (
          <CountdownTag expiresAt={entry.offerExpiresAt} />
        ) : (
          <Tag tone="info" label={`${formatOrdinal(entry.position)} in line`} />
        )
      }
      onPress={() => navigation.navigate('Waitlist', { entryId: entry.id })}
    />
  );
}
