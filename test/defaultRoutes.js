import { createHome, createNotificationPrefs, createWallet } from './factories';

const EMPTY_LIST = { items: [] };

/** Returns the fake server's routes for a user who has no records yet. */
export function createDefaultRoutes({ user, business }) {
  return {
    'GET /healthz': { status: 'ok' },
    'POST /auth/sign-out': null,
    'POST /devices': null,
    'POST /notifications/read': null,
    'GET /account': user,
    'GET /businesses': { items: business ? [business] : [] },
    'GET /home': createHome(),
    'GET /notification-prefs': createNotificationPrefs(),
    'GET /notifications': { items: [], hasUnread: false },
    'GET /payment-config': { cardTokenUrl: 'https://gateway.test/tokens' },
    'GET /wallet': createWallet(),
    'GET /bookings': EMPTY_LIST,
    'GET /cards': EMPTY_LIST,
    'GET /charge-requests': EMPTY_LIST,
    'GET /companions': EMPTY_LIST,
    'GET /orders': EMPTY_LIST,
    'GET /products': EMPTY_LIST,
    'GET /schedule-days': EMPTY_LIST,
    'GET /sessions': EMPTY_LIST,
    'GET /upcoming-bookings': EMPTY_LIST,
    'GET /waitlist': EMPTY_LIST,
    'GET /waivers': EMPTY_LIST,
    'GET /wallet/ledger-entries': EMPTY_LIST,
  };
}
