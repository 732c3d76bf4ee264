import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';

import {
  getBusinessDate,
  listScheduleDates,
  listSessionDates,
} from '../../utils/schedule/scheduleDates';
import { useActiveBusiness } from '../useActiveBusiness';
import { useServerTime } from '../useServerTime';

import { useScheduleDays } from './useSessions';

/**
 * Holds the Schedule's date and category, and the choices for each. The category is a route
 * parameter, so that other screens can set it. `sessionDates` is undefined until it has loaded.
 */
export function useScheduleFilter() {
  const navigation = useNavigation();
  const category = useRoute().params?.category ?? null;
  const today = getBusinessDate(useServerTime(), useActiveBusiness().utcOffset);
  const scheduleDays = useScheduleDays().data;
  const dates = listScheduleDates(today, scheduleDays?.at(-1)?.date);
  const [selectedDate, selectDate] = useState(null);

  return {
    today,
    dates,
    date: dates.includes(selectedDate) ? selectedDate : today,
    category,
    scheduleDays: scheduleDays ?? [],
    sessionDates: scheduleDays && listSessionDates(scheduleDays, category),
    selectDate,
    selectCategory: (nextCategory) => navigation.setParams({ category: nextCategory }),
  };
}
