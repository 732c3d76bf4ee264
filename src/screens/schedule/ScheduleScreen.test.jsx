import { screen, waitFor } from '@testing-library/react-native';

import {
  createBooking,
  createBusiness,
  createHome,
  createMoney,
  createScheduleDay,
  createSession,
  createSessionWithViewer,
} from '../../../test/factories';
import { createErrorResponse, NO_RESPONSE } from '../../../test/fakeServer';
import { pressButton, selectOption } from '../../../test/interactions';
import { renderSchedule } from '../../../test/renderSchedule';

const SOUND_BATH = createSession({
  id: 'session-2',
  category: 'event',
  title: 'Sound Bath',
  startsAt: '2027-01-16T19:00:00+00:00',
  endsAt: '2027-01-16T20:00:00+00:00',
});

const TWO_DAY_SCHEDULE = {
  sessions: [createSession(), SOUND_BATH],
  scheduleDays: [
    createScheduleDay(),
    createScheduleDay({ date: '2027-01-16', categories: ['event'] }),
  ],
};

describe('rows', () => {
  it('shows the time, title, price, resource and remaining capacity', async () => {
    await renderSchedule({ sessions: [createSession({ instructorName: 'Noor' })] });

    expect(await screen.findByRole('button', { name: 'Vinyasa Flow' })).toHaveTextContent(
      '18:0060 minVinyasa Flow£15Studio 1 · Noor8 left',
    );
  });

  it('shows the member price to a member', async () => {
    await renderSchedule({
      sessions: [createSessionWithViewer({ price: createMoney(1000), isMemberRate: true })],
    });

    expect(await screen.findByText('£10')).toBeOnTheScreen();
  });

  it('says Included when a pack covers the session', async () => {
    await renderSchedule({
      sessions: [createSessionWithViewer({ coverageName: '10-class pack' })],
    });

    expect(await screen.findByText('Included')).toBeOnTheScreen();
  });

  it('has no Book button on a full session', async () => {
    await renderSchedule({ sessions: [createSession({ remainingCapacity: 0 })] });

    await screen.findByText('Full – join waitlist');

    expect(screen.queryByRole('button', { name: /^Book Vinyasa/ })).not.toBeOnTheScreen();
  });

  it('shows private courts as time slots under Courts', async () => {
    await renderSchedule({
      sessions: [
        createSession({ category: 'court', pricingUnit: 'booking', resourceName: 'Court 1' }),
      ],
      scheduleDays: [createScheduleDay({ categories: ['court'] })],
    });

    await selectOption('Courts');

    expect(await screen.findByRole('button', { name: '18:00, £15, Court 1' })).toBeOnTheScreen();
  });
});

describe('filters', () => {
  it('starts on the business’s today', async () => {
    await renderSchedule({
      business: createBusiness({ utcOffset: '+09:00' }),
      now: '2027-01-14T16:00:00Z',
    });

    expect(await screen.findByRole('radio', { name: /^Today, Friday 15 January/ })).toBeChecked();
  });

  it('lists the sessions of the chosen day', async () => {
    await renderSchedule(TWO_DAY_SCHEDULE);

    await selectOption('Saturday 16 January');

    expect(await screen.findByText('Sound Bath')).toBeOnTheScreen();
  });

  it('marks the days that have a booking', async () => {
    await renderSchedule({
      ...TWO_DAY_SCHEDULE,
      routes: {
        'GET /home': createHome({ upcomingBookings: [createBooking({ session: SOUND_BATH })] }),
      },
    });

    expect(
      await screen.findByRole('radio', { name: 'Saturday 16 January, you have a booking' }),
    ).toBeOnTheScreen();
  });

  it('offers only the categories that the business has', async () => {
    await renderSchedule(TWO_DAY_SCHEDULE);

    await screen.findByRole('radio', { name: 'Events' });

    expect(screen.queryByRole('radio', { name: 'Courts' })).not.toBeOnTheScreen();
  });

  it('leads from an empty day to the next one with the chosen category', async () => {
    await renderSchedule(TWO_DAY_SCHEDULE);

    await selectOption('Events');
    await pressButton('See Sat 16 Jan');

    expect(await screen.findByText('Sound Bath')).toBeOnTheScreen();
  });

  it('names the time zone when the phone’s differs', async () => {
    await renderSchedule({ sessions: [createSession({ startsAt: '2027-01-14T21:00:00+05:45' })] });

    expect(await screen.findByText('Times are local to Leeds (GMT+5:45).')).toBeOnTheScreen();
  });
});

describe('states', () => {
  it('shows a skeleton while the day loads', async () => {
    await renderSchedule({ routes: { 'GET /sessions': NO_RESPONSE } });

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('says that today is over once every session has started', async () => {
    await renderSchedule({ ...TWO_DAY_SCHEDULE, now: '2027-01-14T21:00:00Z' });

    expect(await screen.findByText('That’s all for today')).toBeOnTheScreen();
  });

  it('says when the business has published nothing', async () => {
    await renderSchedule({ sessions: [], scheduleDays: [] });

    expect(await screen.findByText('Nothing scheduled yet')).toBeOnTheScreen();
  });

  it('loads the day on Retry after a failure', async () => {
    const { server } = await renderSchedule({
      routes: { 'GET /sessions': createErrorResponse(500, 'internal_error') },
    });
    await screen.findByText('Something went wrong');
    server.setRoute('GET /sessions', { items: [createSession()] });

    await pressButton('Retry');

    expect(await screen.findByText('Vinyasa Flow')).toBeOnTheScreen();
  });

  it('disables Book while offline', async () => {
    const { phone } = await renderSchedule();
    await screen.findByText('Vinyasa Flow');

    await phone.setIsConnected(false);

    expect(screen.getByRole('button', { name: 'Book Vinyasa Flow at 18:00' })).toBeDisabled();
  });

  it('opens a listed session while offline', async () => {
    const { phone } = await renderSchedule();
    await screen.findByText('Vinyasa Flow');
    await phone.setIsConnected(false);

    await pressButton('Vinyasa Flow');

    expect(await screen.findByRole('heading', { name: 'Vinyasa Flow' })).toBeOnTheScreen();
  });
});

it('loads the next day that has sessions before it is selected', async () => {
  const { server } = await renderSchedule({
    scheduleDays: [createScheduleDay(), createScheduleDay({ date: '2027-01-16' })],
  });

  await waitFor(() =>
    expect(server.getRequests('GET /sessions').map(({ query }) => query.date)).toContain(
      '2027-01-16',
    ),
  );
});
