import { screen } from '@testing-library/react-native';

import {
  createBooking,
  createBookingSummary,
  createBusiness,
  createSessionSummary,
} from '../../../test/factories';
import { createErrorResponse, NO_RESPONSE } from '../../../test/fakeServer';
import { enterText, pressButton, selectOption } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

const STUDIO = createBusiness();
const SPA = createBusiness({ id: 'business-2', name: 'Linden Spa', town: 'Bath' });

function renderPicker({ linked = [], matches = [], routes } = {}) {
  const listBusinesses = ({ query }) => ({ items: query.q ? matches : linked });
  return renderApp({ business: null, routes: { 'GET /businesses': listBusinesses, ...routes } });
}

async function selectBusinessToUnlink(name) {
  await pressButton('Remove a place');
  await selectOption(name);
}

describe('the list of businesses', () => {
  it('shows skeletons while it loads', async () => {
    await renderPicker({ routes: { 'GET /businesses': NO_RESPONSE } });

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('says "No places yet" without a business', async () => {
    await renderPicker();

    expect(await screen.findByText('No places yet')).toBeOnTheScreen();
  });

  it('shows a failure as an error and not as an empty list', async () => {
    await renderPicker({
      routes: { 'GET /businesses': createErrorResponse(500, 'internal_error') },
    });

    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
    expect(screen.queryByText('No places yet')).not.toBeOnTheScreen();
  });

  it('shows the next booking of a business', async () => {
    await renderPicker({ linked: [createBusiness({ nextBooking: createBookingSummary() })] });

    expect(await screen.findByText(/^Today, 18:00.* · Vinyasa Flow$/)).toBeOnTheScreen();
  });

  it('opens Home for the pressed business', async () => {
    await renderPicker({ linked: [STUDIO, SPA] });

    await pressButton(/Linden Spa/);

    expect(
      await screen.findByRole('button', { name: 'Linden Spa, switch place' }),
    ).toBeOnTheScreen();
  });

  it('opens Settings without a business', async () => {
    await renderPicker();

    await pressButton('Settings');

    expect(await screen.findByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
  });
});

describe('search', () => {
  it('sends the trimmed text', async () => {
    const { server } = await renderPicker({ matches: [SPA] });

    await enterText('Find a place', '  bath ');

    await screen.findByText('Linden Spa');
    expect(server.getRequests('GET /businesses').at(-1).query).toEqual({ q: 'bath' });
  });

  it('says when nothing matches', async () => {
    await renderPicker();

    await enterText('Find a place', 'zzz');

    expect(await screen.findByText('No places found')).toBeOnTheScreen();
  });

  it('links and opens the pressed result', async () => {
    const { server } = await renderPicker({ matches: [{ ...SPA, isLinked: false }] });
    await enterText('Find a place', 'bath');
    await screen.findByText('Linden Spa');
    server.setRoute('POST /businesses/business-2/link', SPA);
    server.setRoute('GET /businesses', { items: [SPA] });

    await pressButton(/Linden Spa/);

    expect(
      await screen.findByRole('button', { name: 'Linden Spa, switch place' }),
    ).toBeOnTheScreen();
  });

  it('shows a failure to link', async () => {
    const routes = { 'POST /businesses/:id/link': createErrorResponse(404, 'not_found') };
    await renderPicker({ matches: [SPA], routes });
    await enterText('Find a place', 'bath');

    await pressButton(/Linden Spa/);

    expect(await screen.findByText('We couldn’t find that')).toBeOnTheScreen();
  });
});

describe('bookings across businesses', () => {
  const massage = createBookingSummary({
    businessId: 'business-2',
    businessName: 'Linden Spa',
    session: createSessionSummary({ title: 'Massage', startsAt: '2027-01-25T11:00:00+00:00' }),
  });
  const routes = {
    'GET /upcoming-bookings': { items: [massage] },
    'GET /bookings/:id': createBooking(massage),
  };

  it('lists a booking more than a week away under Later', async () => {
    await renderPicker({ linked: [STUDIO, SPA], routes });

    expect(await screen.findByText('Later')).toBeOnTheScreen();
    expect(screen.queryByText('Next 7 days')).not.toBeOnTheScreen();
  });

  it('opens a booking in its own business', async () => {
    const { server } = await renderPicker({ linked: [STUDIO, SPA], routes });

    await pressButton(/Massage/);

    await screen.findByText('Confirmed');
    expect(server.getRequests('GET /bookings/:id')[0].headers['X-Business-Id']).toBe('business-2');
  });
});

describe('removing a business', () => {
  it('takes it off the list', async () => {
    const { server } = await renderPicker({
      linked: [SPA],
      routes: { 'DELETE /businesses/business-2/link': null },
    });
    await selectBusinessToUnlink(/Linden Spa/);
    server.setRoute('GET /businesses', { items: [] });

    await pressButton('Remove');

    expect(await screen.findByText('No places yet')).toBeOnTheScreen();
  });

  it('is disabled while it has an upcoming booking', async () => {
    await renderPicker({ linked: [{ ...SPA, nextBooking: createBookingSummary() }] });

    await selectBusinessToUnlink(/Linden Spa/);

    expect(await screen.findByText('You still have plans here')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Remove' })).toBeDisabled();
  });

  it('explains a refusal by the server', async () => {
    const routes = { 'DELETE /businesses/:id/link': createErrorResponse(409, 'invalid_state') };
    await renderPicker({ linked: [SPA], routes });
    await selectBusinessToUnlink(/Linden Spa/);

    await pressButton('Remove');

    expect(await screen.findByText('You still have plans here')).toBeOnTheScreen();
  });
});
