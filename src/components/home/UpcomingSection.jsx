import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { BookingRow } from '../bookings/BookingRow';
import { RowGroup } from '../RowGroup';
import { SectionHeading } from '../SectionHeading';
import { TextLink } from '../TextLink';
import { WaitlistEntryRow } from '../waitlist/WaitlistEntryRow';

const MAX_BOOKING_COUNT = 3;

/** The first few `bookings` and every waiting entry. It renders nothing when there are neither. */
export function UpcomingSection({ bookings, waitlistEntries }) {
  const navigation = useNavigation();
  if (bookings.length === 0 && waitlistEntries.length === 0) {
    return null;
  }

  return (
    <View>
      <SectionHeading
        variant="title"
        title="Coming up"
        trailing={<TextLink label="See all" onPress={() => navigation.navigate('Bookings')} />}
      />
      <RowGroup>
        {bookings.slice(0, MAX_BOOKING_COUNT).map((booking) => (
          <BookingRow key={booking.id} booking={booking} />
        ))}
        {waitlistEntries.map((entry) => (
          <WaitlistEntryRow key={entry.id} entry={entry} />
        ))}
      </RowGroup>
    </View>
  );
}
