import { StyleSheet } from 'react-native';

import { useDayPrefetch, useDaySessions } from '../../hooks/schedule/useSessions';
import { useActiveBusiness } from '../../hooks/useActiveBusiness';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServerTime } from '../../hooks/useServerTime';
import { formatZoneName } from '../../utils/dateTime';
import { buildScheduleItems } from '../../utils/schedule/scheduleItems';
import { Notice } from '../Notice';
import { QueryList } from '../QueryList';
import { SectionHeading } from '../SectionHeading';

import { EmptyDayView } from './EmptyDayView';
import { ResourceCard } from './ResourceCard';
import { ScheduleSkeleton } from './ScheduleSkeleton';
import { SessionRow } from './SessionRow';

/**
 * The sessions that match `filter`.
 *
 * @param {object} props
 * @param {string} [props.pendingSessionId] The session whose hold is being created.
 */
export function ScheduleList({ filter, pendingSessionId, onOpen, onBook }) {
  const business = useActiveBusiness();
  const isOnline = useIsOnline();
  const now = useServerTime();
  const query = useDaySessions(filter.date);
  const nextSessionDate = filter.sessionDates?.find((date) => date > filter.date);
  useDayPrefetch(nextSessionDate ?? filter.date);
  const sessions = query.data ?? [];
  const items = buildScheduleItems(sessions, { category: filter.category, now });
  const zoneName = items.length > 0 ? formatZoneName(sessions.at(-1).startsAt) : null;

  function renderItem({ item }) {
    if (item.type === 'heading') {
      return <SectionHeading title={item.title} style={styles.heading} />;
    }
    if (item.type === 'resource') {
      return <ResourceCard sessions={item.sessions} onOpen={onOpen} />;
    }
    return (
      <SessionRow
        session={item.session}
        isBooking={item.session.id === pendingSessionId}
        isBookingDisabled={!isOnline}
        onOpen={onOpen}
        onBook={onBook}
      />
    );
  }

  return (
    <QueryList
      // A new list starts at the top.
      key={`${filter.date}:${filter.category}`}
      query={query}
      items={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      header={
        zoneName && (
          <Notice icon="earth" message={`Times are local to ${business.town} (${zoneName}).`} />
        )
      }
      skeleton={<ScheduleSkeleton />}
      empty={<EmptyDayView filter={filter} />}
      offlineMessage="Booking needs a connection."
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: 2 },
});
