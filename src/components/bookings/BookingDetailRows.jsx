import { useNavigation } from '@react-navigation/native';

import { useActiveBusiness } from '../../hooks/useActiveBusiness';
import { hasReceipt, isBookingUpcoming } from '../../utils/bookings/bookingRules';
import { formatBusinessAddress } from '../../utils/businesses/businessAddress';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { WaiverRow } from '../waivers/WaiverRow';

import { BookingPartyRow } from './BookingPartyRow';

/** The party, waivers, receipt and address of a `booking`, each while it is relevant. */
export function BookingDetailRows({ booking, now }) {
  const navigation = useNavigation();
  const business = useActiveBusiness();
  const isUpcoming = isBookingUpcoming(booking, now);
  const hasParty =
    booking.participants.length > 1 && !['pending_payment', 'cancelled'].includes(booking.status);

  return (
    <RowGroup>
      {hasParty && <BookingPartyRow booking={booking} now={now} />}
      {isUpcoming && booking.waivers.map((waiver) => <WaiverRow key={waiver.id} waiver={waiver} />)}
      {hasReceipt(booking) && (
        <ListRow
          icon="receipt-text-outline"
          title="Receipt"
          onPress={() =>
            navigation.navigate('Receipt', { orderId: booking.orderId }, { pop: true })
          }
        />
      )}
      {isUpcoming && (
        <ListRow
          icon="map-marker-outline"
          title={business.name}
          subtitle={formatBusinessAddress(business)}
        />
      )}
    </RowGroup>
  );
}
