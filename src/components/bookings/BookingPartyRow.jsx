import { useState } from 'react';

import { describeParty } from '../../utils/bookings/participants';
import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { Sheet } from '../Sheet';

import { ParticipantRow } from './ParticipantRow';

const UNPAID_TERMS_BY_PRICING_UNIT = {
  participant: 'A place that isn’t paid for in time is freed. The rest of the booking stands.',
  booking: 'Whoever booked has covered every share, and gets each one back as it’s paid.',
};

/** Summarises the party of a `booking`, and opens a sheet with each participant's payment. */
export function BookingPartyRow({ booking, now }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const isAnyAwaiting = booking.participants.some(
    ({ paymentStatus }) => paymentStatus === 'awaiting',
  );

  return (
    <>
      <ListRow
        icon="account-multiple-outline"
        {...describeParty(booking.participants, now)}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={closeSheet}
        title="Who’s coming"
        subtitle={isAnyAwaiting && UNPAID_TERMS_BY_PRICING_UNIT[booking.session.pricingUnit]}
      >
        <RowGroup>
          {booking.participants.map((participant) => (
            <ParticipantRow
              key={participant.id}
              participant={participant}
              booking={booking}
              now={now}
            />
          ))}
        </RowGroup>
        <Button label="Done" variant="secondary" onPress={closeSheet} />
      </Sheet>
    </>
  );
}
