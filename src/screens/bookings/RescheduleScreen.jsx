import { useState } from 'react';

import { RescheduleOptionRow } from '../../components/bookings/RescheduleOptionRow';
import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import { Notice } from '../../components/Notice';
import { QueryFallback } from '../../components/QueryFallback';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { SectionedQueryList } from '../../components/SectionedQueryList';
import { SessionSummary } from '../../components/SessionSummary';
import { TitleBar } from '../../components/TitleBar';
import {
  useBooking,
  useRescheduleBooking,
  useRescheduleOptions,
} from '../../hooks/bookings/useBookings';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServerTime } from '../../hooks/useServerTime';
import { describeRescheduleError } from '../../utils/bookings/bookingText';
import { formatDay, formatInlineDayTime } from '../../utils/dateTime';

/** Moves a booking to another time of the same title and price. */
export function RescheduleScreen({ navigation, route }) {
  const { bookingId } = route.params;
  const isOnline = useIsOnline();
  const now = useServerTime();
  const bookingQuery = useBooking(bookingId);
  const optionsQuery = useRescheduleOptions(bookingId);
  const rescheduleMutation = useRescheduleBooking(bookingId);
  const [selectedSession, setSelectedSession] = useState(null);
  const selectedSessionId = selectedSession?.id;
  const booking = bookingQuery.data;
  const header = <TitleBar title="Move booking" />;

  function selectSession(session) {
    rescheduleMutation.reset();
    setSelectedSession(session);
  }

  function submitSelection() {
    rescheduleMutation.mutate(selectedSessionId, {
      onSuccess: () => navigation.popTo('BookingDetail', { bookingId, wasRescheduled: true }),
      onError: () => setSelectedSession(null),
    });
  }

  if (!booking) {
    return (
      <Screen header={header}>
        <QueryFallback query={bookingQuery} />
      </Screen>
    );
  }

  const footer = (
    <ScreenFooter
      caption={
        isOnline ? 'Same price, so there’s nothing more to pay' : 'Moving needs a connection'
      }
    >
      {rescheduleMutation.error && (
        <Notice tone="error" {...describeRescheduleError(rescheduleMutation.error)} />
      )}
      <Button
        label={
          selectedSession
            ? `Move to ${formatInlineDayTime(selectedSession.startsAt, now)}`
            : 'Choose a new time'
        }
        isLoading={rescheduleMutation.isPending}
        isDisabled={!isOnline || !selectedSession}
        onPress={submitSelection}
      />
    </ScreenFooter>
  );

  return (
    <Screen
      header={header}
      footer={(optionsQuery.data?.length > 0 || rescheduleMutation.isError) && footer}
      isScrollable={false}
    >
      <SectionedQueryList
        query={optionsQuery}
        header={
          <RowGroup>
            <SessionSummary
              session={booking.session}
              subtitle={`Booked for ${formatInlineDayTime(booking.session.startsAt, now)}`}
            />
          </RowGroup>
        }
        getSectionTitle={(session) => formatDay(session.startsAt, now)}
        renderRow={(session) => (
          <RescheduleOptionRow
            session={session}
            booking={booking}
            isSelected={session.id === selectedSessionId}
            isDisabled={rescheduleMutation.isPending}
            onPress={() => selectSession(session)}
          />
        )}
        empty={
          <EmptyView
            icon="calendar-search"
            title="No other times yet"
            message="A booking can move to another time with the same name and price."
            actionLabel="Keep this time"
            onAction={navigation.goBack}
          />
        }
      />
    </Screen>
  );
}
