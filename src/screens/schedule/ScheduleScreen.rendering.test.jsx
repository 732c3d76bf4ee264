import { screen } from '@testing-library/react-native';

import { createSession } from '../../../test/factories';
import { selectOption } from '../../../test/interactions';
import { renderSchedule } from '../../../test/renderSchedule';
import { SessionRow } from '../../components/schedule/SessionRow';

function createSessions(sessionCount) {
  return Array.from({ length: sessionCount }, (_, index) =>
    createSession({ id: `session-${index}`, title: `Class ${index}` }),
  );
}

afterEach(() => jest.restoreAllMocks());

it('renders a cached day with no request', async () => {
  const { server } = await renderSchedule();
  await screen.findByText('Vinyasa Flow');
  await selectOption(/Friday 15 January/);
  await screen.findByText('Nothing on this day');

  await selectOption(/Thursday 14 January/);

  expect(screen.getByText('Vinyasa Flow')).toBeOnTheScreen();
  expect(server.getRequests('GET /sessions').map(({ query }) => query.date)).toEqual([
    '2027-01-14',
    '2027-01-15',
  ]);
});

it('re-renders one row for an availability event', async () => {
  // `type` is the render function of a memoised component.
  const renderRow = jest.spyOn(SessionRow, 'type');
  const { server } = await renderSchedule({ sessions: createSessions(5) });
  await screen.findByText('Class 4');
  renderRow.mockClear();

  await server.sendLiveEvent({
    type: 'availability',
    sessionId: 'session-2',
    remainingCapacity: 1,
    bookedCount: 11,
    revision: 2,
  });
  await screen.findByText('1 left');

  expect(renderRow.mock.calls.map(([props]) => props.session.id)).toEqual(['session-2']);
});

it('mounts only the rows near the viewport on a day of 500 sessions', async () => {
  await renderSchedule({ sessions: createSessions(500) });

  const rowTitles = await screen.findAllByText(/^Class \d+$/);

  expect(rowTitles.length).toBeLessThan(30);
});
