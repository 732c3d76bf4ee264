import { screen } from '@testing-library/react-native';

import { createBusiness, createNotification } from '../../../test/factories';
import { createErrorResponse } from '../../../test/fakeServer';
import { pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

const UNREAD_INBOX = { items: [createNotification()], hasUnread: true };

async function openInbox(routes) {
  const app = await renderApp({ routes });
  await pressButton(/^Inbox/);
  return app;
}

it('says when it is empty', async () => {
  await openInbox();

  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});

it('offers Retry after an error', async () => {
  await openInbox({ 'GET /notifications': createErrorResponse(500, 'internal_error') });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('marks an unread notification as new', async () => {
  await openInbox({ 'GET /notifications': UNREAD_INBOX });

  expect(await screen.findByRole('button', { name: /Vinyasa Flow has moved/ })).toHaveTextContent(
    /New/,
  );
});

it('marks the inbox as read when the user leaves it', async () => {
  const { server } = await openInbox({ 'GET /notifications': UNREAD_INBOX });
  await screen.findByText('Vinyasa Flow has moved');
  server.setRoute('GET /notifications', { ...UNREAD_INBOX, hasUnread: false });

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Inbox' })).toBeOnTheScreen();
  expect(server.getRequests('POST /notifications/read')).toHaveLength(1);
});

it('loads the next page at the end of the list', async () => {
  const olderNotification = createNotification({
    id: 'notification-2',
    title: 'Booking confirmed',
  });
  await openInbox({
    'GET /notifications': ({ query }) =>
      query.cursor
        ? { items: [olderNotification], hasUnread: true }
        : { ...UNREAD_INBOX, nextCursor: 'page-2' },
  });

  expect(await screen.findByText('Booking confirmed')).toBeOnTheScreen();
});

it('switches to the business of the pressed notification', async () => {
  const spa = createBusiness({ id: 'business-2', name: 'Linden Spa' });
  await openInbox({
    'GET /businesses': { items: [createBusiness(), spa] },
    'GET /notifications': {
      items: [createNotification({ businessId: 'business-2' })],
      hasUnread: true,
    },
  });

  await pressButton(/Vinyasa Flow has moved/);

  expect(await screen.findByRole('button', { name: 'Linden Spa, switch place' })).toBeOnTheScreen();
});
