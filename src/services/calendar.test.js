import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';

import { calendar } from './calendar';

jest.mock('expo-calendar', () => ({
  getCalendarPermissions: jest.fn(),
  requestCalendarPermissions: jest.fn(async () => ({ status: 'denied', granted: false })),
  getDefaultCalendarSync: jest.fn(),
  getCalendars: jest.fn(),
}));

const EVENT = {
  title: 'Vinyasa Flow',
  startsAt: '2027-04-01T18:00:00+01:00',
  endsAt: '2027-04-01T19:00:00+01:00',
  location: '12 Canal Wharf',
};

const EXPECTED_NATIVE_EVENT = {
  title: 'Vinyasa Flow',
  startDate: new Date('2027-04-01T17:00:00Z'),
  endDate: new Date('2027-04-01T18:00:00Z'),
  location: '12 Canal Wharf',
};

function setPermission(status) {
  Calendar.getCalendarPermissions.mockResolvedValue({ status, granted: status === 'granted' });
}

beforeEach(() => setPermission('granted'));

it('asks for write-only access the first time', async () => {
  setPermission('undetermined');

  expect(await calendar.addEvent(EVENT)).toBe('denied');
  expect(Calendar.requestCalendarPermissions).toHaveBeenCalledWith(true);
});

it('does not ask again after a denial', async () => {
  setPermission('denied');

  expect(await calendar.addEvent(EVENT)).toBe('denied');
  expect(Calendar.requestCalendarPermissions).not.toHaveBeenCalled();
});

describe('on iOS', () => {
  const addEventWithForm = jest.fn();

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    Calendar.getDefaultCalendarSync.mockReturnValue({ addEventWithForm });
  });

  it('adds the event through the system form', async () => {
    addEventWithForm.mockResolvedValue({ action: 'saved' });

    expect(await calendar.addEvent(EVENT)).toBe('added');
    expect(addEventWithForm).toHaveBeenCalledWith(EXPECTED_NATIVE_EVENT);
  });

  it('reports a form that the user closed', async () => {
    addEventWithForm.mockResolvedValue({ action: 'canceled' });

    expect(await calendar.addEvent(EVENT)).toBe('cancelled');
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('adds the event to the primary writable calendar', async () => {
    const createEvent = jest.fn();
    Calendar.getCalendars.mockResolvedValue([
      { allowsModifications: false, isPrimary: true },
      { allowsModifications: true, isPrimary: false },
      { allowsModifications: true, isPrimary: true, createEvent },
    ]);

    expect(await calendar.addEvent(EVENT)).toBe('added');
    expect(createEvent).toHaveBeenCalledWith(EXPECTED_NATIVE_EVENT);
  });

  it('rejects when no calendar is writable', async () => {
    Calendar.getCalendars.mockResolvedValue([{ allowsModifications: false }]);

    await expect(calendar.addEvent(EVENT)).rejects.toThrow('allowsModifications');
  });
});
