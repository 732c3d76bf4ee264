import { NamePromptSheet } from '../../components/account/NamePromptSheet';
import { BusinessHeader } from '../../components/BusinessHeader';
import { CategoryChips } from '../../components/schedule/CategoryChips';
import { DateStrip } from '../../components/schedule/DateStrip';
import { HoldFailureSheet } from '../../components/schedule/HoldFailureSheet';
import { ScheduleList } from '../../components/schedule/ScheduleList';
import { Screen } from '../../components/Screen';
import { useNamePrompt } from '../../hooks/account/useNamePrompt';
import { useStartCheckout } from '../../hooks/checkout/useStartCheckout';
import { useHome } from '../../hooks/home/useHome';
import { useScheduleFilter } from '../../hooks/schedule/useScheduleFilter';
import { getSessionDate } from '../../utils/schedule/scheduleDates';

export function ScheduleScreen({ navigation }) {
  const filter = useScheduleFilter();
  const upcomingBookings = useHome().data?.upcomingBookings ?? [];
  const { mutate: startCheckout, variables, error, isPending, reset } = useStartCheckout();
  const [bookSession, namePromptProps] = useNamePrompt(startCheckout);

  function openSession(session) {
    navigation.navigate('SessionDetail', { sessionId: session.id, date: getSessionDate(session) });
  }

  function openFailedSession(session) {
    reset();
    openSession(session);
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <BusinessHeader />
          <DateStrip
            dates={filter.dates}
            selectedDate={filter.date}
            bookedDates={upcomingBookings.map((booking) => getSessionDate(booking.session))}
            sessionDates={filter.sessionDates}
            onSelect={filter.selectDate}
          />
          <CategoryChips
            scheduleDays={filter.scheduleDays}
            value={filter.category}
            onChange={filter.selectCategory}
          />
        </>
      }
    >
      <ScheduleList
        filter={filter}
        pendingSessionId={isPending ? variables.session.id : undefined}
        onOpen={openSession}
        onBook={bookSession}
      />
      <NamePromptSheet {...namePromptProps} />
      {error && (
        <HoldFailureSheet
          session={variables.session}
          error={error}
          onOpen={openFailedSession}
          onRetry={() => startCheckout(variables)}
          onClose={reset}
        />
      )}
    </Screen>
  );
}
