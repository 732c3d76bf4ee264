import { StyleSheet } from 'react-native';

import { useSharePaymentLink } from '../../hooks/paymentLinks/useSharePaymentLink';
import { spacing } from '../../theme';
import {
  describeParticipantPayment,
  getParticipantFirstName,
  getParticipantName,
} from '../../utils/bookings/participants';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { Tag } from '../Tag';

/** A participant's payment status. The booker can share the link of one who has yet to pay. */
export function ParticipantRow({ participant, booking, now }) {
  const sharePaymentLink = useSharePaymentLink();
  const { label, tone, detail } = describeParticipantPayment(
    participant,
    booking.participants[0],
    now,
  );

  return (
    <>
      <ListRow
        leading={<Avatar name={participant.name} tone={participant.isCaller ? 'brand' : 'info'} />}
        title={getParticipantName(participant)}
        subtitle={detail}
        trailing={<Tag label={label} tone={tone} />}
      />
      {booking.isBooker && Boolean(participant.paymentUrl) && (
        <Button
          label={`Share ${getParticipantFirstName(participant)}’s payment link`}
          icon="link-variant"
          variant="tonal"
          size="small"
          onPress={() => sharePaymentLink(participant, booking.session)}
          style={styles.shareButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  shareButton: { marginBottom: spacing.s },
});
