import { StyleSheet } from 'react-native';

import { useActiveBusiness } from '../../hooks/useActiveBusiness';
import { formatDayTime } from '../../utils/dateTime';
import { joinDetails } from '../../utils/text';
import { BusinessLogo } from '../BusinessLogo';
import { ListRow } from '../ListRow';
import { SessionSummary } from '../SessionSummary';

/** Names the session that is being paid for or, without a `booking`, the seller. */
export function CheckoutSubject({ booking }) {
  const business = useActiveBusiness();

  if (!booking) {
    return (
      <ListRow
        leading={<BusinessLogo business={business} size={52} />}
        title={business.name}
        subtitle="In your wallet as soon as you pay"
        style={styles.row}
      />
    );
  }
  return (
    <SessionSummary
      session={booking.session}
      subtitle={joinDetails(formatDayTime(booking.session.startsAt), business.name)}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 0 },
});
