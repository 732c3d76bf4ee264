import { useNavigation } from '@react-navigation/native';

import { getCategoryPluralLabel } from '../../utils/categories';
import { addScheduleDays, formatScheduleDate } from '../../utils/schedule/scheduleDates';
import { EmptyView } from '../EmptyView';

/**
 * Shown for a day with nothing to book. It leads to a day that has something, or else to every
 * category, or else to another business.
 *
 * @param {object} props
 * @param {ReturnType<typeof import('../../hooks/schedule/useScheduleFilter').useScheduleFilter>} props.filter
 */
export function EmptyDayView({ filter }) {
  const navigation = useNavigation();
  const { today, date, category, sessionDates, selectDate, selectCategory } = filter;
  const subject = category ? getCategoryPluralLabel(category).toLowerCase() : null;
  const title = getTitle(subject, date === today);
  // Until the schedule days have loaded, the following day is the best guess.
  const nextDate = sessionDates
    ? (sessionDates.find((sessionDate) => sessionDate > date) ??
      sessionDates.find((sessionDate) => sessionDate < date))
    : addScheduleDays(date, 1);

  if (nextDate) {
    const dayName = formatDayName(nextDate, today);
    return (
      <EmptyView
        title={title}
        message="There’s more to book on other days."
        actionLabel={`See ${dayName}`}
        onAction={() => selectDate(nextDate)}
      />
    );
  }
  if (category) {
    return (
      <EmptyView
        title={`No ${subject} coming up`}
        message="There may be something else for you here."
        actionLabel="Show everything"
        onAction={() => selectCategory(null)}
      />
    );
  }
  return (
    <EmptyView
      title="Nothing scheduled yet"
      message="New times appear here as soon as they’re published."
      actionLabel="Switch place"
      onAction={() => navigation.navigate('BusinessPicker')}
    />
  );
}

function getTitle(subject, isToday) {
  if (isToday) {
    return subject ? `No more ${subject} today` : 'That’s all for today';
  }
  return subject ? `No ${subject} on this day` : 'Nothing on this day';
}

function formatDayName(date, today) {
  if (date === today) {
    return 'today';
  }
  return date === addScheduleDays(today, 1) ? 'tomorrow' : formatScheduleDate(date, 'EEE d MMM');
}
