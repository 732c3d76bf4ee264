import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';

const IS_WRITE_ONLY = true;

export const calendar = {
  /**
   * Adds an event to the phone's calendar. Asks for access once, and never after a denial.
   *
   * @param {{title: string, startsAt: string, endsAt: string, location: string, notes?: string}} event
   * @returns {Promise<'added' | 'cancelled' | 'denied'>}
   */
  async addEvent({ title, startsAt, endsAt, location, notes }) {
    if (!(await obtainPermission())) {
      return 'denied';
    }
    const event = {
      title,
      location,
      notes,
      startDate: new Date(startsAt),
      endDate: new Date(endsAt),
    };
    return Platform.OS === 'ios' ? addWithSystemForm(event) : addToPrimaryCalendar(event);
  },
};

async function obtainPermission() {
  const { status, granted } = await Calendar.getCalendarPermissions(IS_WRITE_ONLY);
  if (status !== 'undetermined') {
    return granted;
  }
  return (await Calendar.requestCalendarPermissions(IS_WRITE_ONLY)).granted;
}

async function addWithSystemForm(event) {
  const { action } = await Calendar.getDefaultCalendarSync().addEventWithForm(event);
  return action === 'saved' ? 'added' : 'cancelled';
}

// Android's system form does not report whether the user saved the event.
async function addToPrimaryCalendar(event) {
  const calendars = (await Calendar.getCalendars()).filter((item) => item.allowsModifications);
  const target = calendars.find((item) => item.isPrimary) ?? calendars[0];
  if (!target) {
    throw new Error('no calendar on the device has allowsModifications set');
  }
  await target.createEvent(event);
  return 'added';
}
