import { useNavigation } from '@react-navigation/native';

import { Button } from '../Button';
import { EmptyView } from '../EmptyView';

import { NextBookingCard } from './NextBookingCard';
import { PendingActions } from './PendingActions';
import { UpcomingSection } from './UpcomingSection';

/** The sections of Home, from its loaded data. */
export function HomeContent({ home }) {
  const navigation = useNavigation();
  const { upcomingBookings, waitlistEntries, chargeRequests, unsignedWaivers } = home;
  const [nextBooking, ...laterBookings] = upcomingBookings;
  const filterEntries = (status) => waitlistEntries.filter((entry) => entry.status === status);
  const openSchedule = () => navigation.navigate('Schedule');

  return (
    <>
      {nextBooking && <NextBookingCard booking={nextBooking} />}
      <PendingActions
        offers={filterEntries('offered')}
        chargeRequests={chargeRequests}
        unsignedWaivers={unsignedWaivers}
      />
      <UpcomingSection bookings={laterBookings} waitlistEntries={filterEntries('waiting')} />
      {nextBooking ? (
        <Button label="Schedule" icon="calendar-month-outline" onPress={openSchedule} />
      ) : (
        <EmptyView
          title="Nothing booked"
          message="Pick a time from the schedule, and your check-in code will be right here."
          actionLabel="Schedule"
          onAction={openSchedule}
        />
      )}
    </>
  );
}
