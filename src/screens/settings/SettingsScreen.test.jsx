import { screen, waitFor } from '@testing-library/react-native';

import { createNotificationPrefs } from '../../../test/factories';
import { createErrorResponse, NO_RESPONSE } from '../../../test/fakeServer';
import { pressButton, pressSwitch, selectOption } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

const SAVE_ROUTE = 'PUT /notification-prefs';
const SERVER_ERROR = createErrorResponse(500, 'internal_error');

function renderSettings({ routes, services } = {}) {
  return renderApp({
    tab: 'Settings',
    routes: { [SAVE_ROUTE]: ({ body }) => body, ...routes },
    services,
  });
}

describe('notification toggles', () => {
  it.each([
    ['Confirmations', 'confirmations'],
    ['Reminders', 'reminders'],
    ['Changes', 'changes'],
    ['Waitlist', 'waitlist'],
    ['Charge requests', 'chargeRequests'],
  ])('saves %s as %s', async (label, fieldName) => {
    const { server } = await renderSettings();

    await pressSwitch(label);

    await waitFor(() =>
      expect(server.getRequests(SAVE_ROUTE)).toMatchObject([
        { body: createNotificationPrefs({ [fieldName]: false }) },
      ]),
    );
  });

  it('shows two quick changes before either is saved', async () => {
    await renderSettings({ routes: { [SAVE_ROUTE]: NO_RESPONSE } });

    await pressSwitch('Changes');
    await pressSwitch('Waitlist');

    await waitFor(() => expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(2));
  });

  it('reverts a change that fails to save', async () => {
    await renderSettings({ routes: { [SAVE_ROUTE]: SERVER_ERROR } });

    await pressSwitch('Changes');

    expect(await screen.findByText('That change wasn’t saved')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Changes' })).toBeChecked();
  });

  it('are disabled while offline', async () => {
    const { phone } = await renderSettings();
    const toggle = await screen.findByRole('switch', { name: 'Changes' });

    await phone.setIsConnected(false);

    expect(toggle).toBeDisabled();
  });

  it('leave Sign out available when they fail to load', async () => {
    await renderSettings({ routes: { 'GET /notification-prefs': SERVER_ERROR } });

    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign out' })).toBeEnabled();
  });
});

describe('the reminder lead time', () => {
  it('saves a value between the presets', async () => {
    const { server } = await renderSettings();
    await pressButton(/Remind me/);

    await pressButton('One hour more');
    await pressButton('Save');

    expect(await screen.findByText('3 hours before')).toBeOnTheScreen();
    expect(server.getRequests(SAVE_ROUTE)).toMatchObject([{ body: { reminderLeadHours: 3 } }]);
  });

  it.each([
    [1, 'One hour less'],
    [48, 'One hour more'],
  ])('stops at %i', async (reminderLeadHours, buttonName) => {
    await renderSettings({
      routes: { 'GET /notification-prefs': createNotificationPrefs({ reminderLeadHours }) },
    });

    await pressButton(/Remind me/);

    expect(await screen.findByRole('button', { name: buttonName })).toBeDisabled();
  });

  it('keeps the choice when saving fails', async () => {
    await renderSettings({ routes: { [SAVE_ROUTE]: SERVER_ERROR } });
    await pressButton(/Remind me/);
    await selectOption('24 h');

    await pressButton('Save');

    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
    expect(screen.getByText('24 hours')).toBeOnTheScreen();
  });
});

describe('the push permission', () => {
  it('opens the phone’s settings after a denial', async () => {
    const { services } = await renderSettings({
      services: { push: { getPermission: async () => 'denied' } },
    });

    await pressButton('Open phone settings');

    expect(services.links.openSettings).toHaveBeenCalledTimes(1);
  });

  it('is requested when the user has not answered yet', async () => {
    const { services } = await renderSettings();

    await pressButton('Allow push notifications');

    await waitFor(() => expect(services.push.requestPermission).toHaveBeenCalledTimes(1));
  });
});
