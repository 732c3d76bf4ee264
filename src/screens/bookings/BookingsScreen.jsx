import { useState } from 'react';

import { PastBookingList } from '../../components/bookings/PastBookingList';
import { UpcomingBookingList } from '../../components/bookings/UpcomingBookingList';
import { PageHeading } from '../../components/PageHeading';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useActiveBusiness } from '../../hooks/useActiveBusiness';

const PERIOD_OPTIONS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];

export function BookingsScreen() {
  const business = useActiveBusiness();
  const [period, setPeriod] = useState('upcoming');

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <PageHeading overline={business.name} title="Bookings" />
          <SegmentedControl
            label="Period"
            options={PERIOD_OPTIONS}
            value={period}
            onChange={setPeriod}
          />
        </>
      }
    >
      {period === 'upcoming' ? <UpcomingBookingList /> : <PastBookingList />}
    </Screen>
  );
}
