import { StyleSheet } from 'react-native';

import { useHome } from '../../hooks/home/useHome';
import { useOpenSchedule } from '../../hooks/schedule/useOpenSchedule';
import { useServerTime } from '../../hooks/useServerTime';
import { spacing } from '../../theme';
import { formatDay } from '../../utils/dateTime';
import { createSectionItems } from '../../utils/listSections';
import { EmptyView } from '../EmptyView';
import { QueryList } from '../QueryList';
import { RowGroup } from '../RowGroup';
import { SectionHeading } from '../SectionHeading';
import { WaitlistEntryRow } from '../waitlist/WaitlistEntryRow';

import { UpcomingBookingCard } from './UpcomingBookingCard';

/** Waitlist entries, then bookings by day. It reads Home's query, which is always cached offline. */
export function UpcomingBookingList() {
  const openSchedule = useOpenSchedule();
  const query = useHome();
  const now = useServerTime();
  const { upcomingBookings = [], waitlistEntries = [] } = query.data ?? {};
  const hasWaitlistEntries = waitlistEntries.length > 0;

  return (
    <QueryList
      query={query}
      items={createSectionItems(upcomingBookings, ({ session }) =>
        formatDay(session.startsAt, now),
      )}
      renderItem={({ item }) => (
        <>
          {item.isFirst && <SectionHeading title={item.sectionTitle} style={styles.dayHeading} />}
          <UpcomingBookingCard booking={item.value} now={now} />
        </>
      )}
      header={
        hasWaitlistEntries && (
          <>
            <SectionHeading title="Waitlist" />
            <RowGroup>
              {waitlistEntries.map((entry) => (
                <WaitlistEntryRow key={entry.id} entry={entry} />
              ))}
            </RowGroup>
          </>
        )
      }
      empty={
        <EmptyView
          title="Nothing booked yet"
          message="Book something, and it appears here with its check-in code."
          actionLabel="See the schedule"
          onAction={openSchedule}
        />
      }
      offlineMessage="Your codes still work."
    />
  );
}

const styles = StyleSheet.create({
  dayHeading: { marginBottom: spacing.s },
});
