import ICAL from 'ical.js';

import { createBooking, createBusiness, createSessionSummary } from '../../../test/factories';

import { createEventFile } from './calendarEvent';

function createFileContent(session) {
  return createEventFile(
    createBooking({ session: createSessionSummary(session) }),
    createBusiness(),
  ).content;
}

function parseEvent(content) {
  return new ICAL.Event(new ICAL.Component(ICAL.parse(content)).getFirstSubcomponent('vevent'));
}

describe('createEventFile', () => {
  it('converts times after a clock change with their own offset', () => {
    const event = parseEvent(
      createFileContent({
        startsAt: '2027-04-01T18:00:00+01:00',
        endsAt: '2027-04-01T19:00:00+01:00',
      }),
    );

    expect([event.startDate.toString(), event.endDate.toString()]).toEqual([
      '2027-04-01T17:00:00Z',
      '2027-04-01T18:00:00Z',
    ]);
  });

  it.each([
    ['74 letters and an emoji', `${'a'.repeat(74)}🧘`],
    ['an emoji at the fold', `${'a'.repeat(65)}🧘`],
    ['a comma, a semicolon and a line break', 'Flow, slow; then\nrest'],
    ['a backslash', 'Push\\pull'],
  ])('keeps a title with %s', (_description, title) => {
    const encodedContent = Buffer.from(createFileContent({ title })).toString();

    expect(parseEvent(encodedContent).summary).toBe(title);
  });

  it('uses the business and its address as the location', () => {
    expect(parseEvent(createFileContent()).location).toBe(
      'Northside Studio, 12 Canal Wharf, Leeds',
    );
  });

  it('omits the check-in code', () => {
    expect(createFileContent()).not.toContain('K7M2');
  });
});
