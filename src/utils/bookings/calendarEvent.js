import { ICalCalendar } from 'ical-generator';

import { formatBusinessAddress } from '../businesses/businessAddress';

/** Returns what a calendar stores about `booking`. It omits the check-in code: calendars are shared. */
export function createCalendarEvent(booking, business) {
  const { title, startsAt, endsAt, resourceName, instructorName } = booking.session;
  return {
    title,
    startsAt,
    endsAt,
    location: `${business.name}, ${formatBusinessAddress(business)}`,
    notes: instructorName ? `${resourceName}, with ${instructorName}` : resourceName,
  };
}

/**
 * Returns `booking` as an iCalendar file with UTC times. Its UID is the booking's id, so that a
 * calendar can recognise a second import.
 *
 * ical-generator stays at version 8: later versions need `crypto.randomUUID`, which Hermes lacks.
 */
export function createEventFile(booking, business) {
  const { title, startsAt, endsAt, location, notes } = createCalendarEvent(booking, business);
  const calendar = new ICalCalendar({ prodId: { company: 'Passfold', product: 'Passfold' } });
  calendar.createEvent({
    id: booking.id,
    summary: title,
    start: new Date(startsAt),
    end: new Date(endsAt),
    location,
    description: notes,
  });
  return { fileName: 'booking.ics', mimeType: 'text/calendar', content: calendar.toString() };
}
