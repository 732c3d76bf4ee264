import { defineFactory } from './common';

export const createUser = defineFactory({
  id: 'user-1',
  email: 'maya@example.com',
  name: 'Maya Okafor',
  createdAt: '2026-06-01T10:00:00Z',
});

export const createAuthSession = defineFactory({ token: 'auth-token', user: createUser() });

export const createAccountDeletionPreview = defineFactory({ businesses: [], savedCardCount: 0 });
