import { defineFactory, NOW } from './common';

export const createNotification = defineFactory({
  id: 'notification-1',
  businessId: 'business-1',
  type: 'change',
  title: 'Vinyasa Flow has moved',
  body: 'It now starts at 18:30.',
  isRead: false,
  createdAt: NOW,
});

export const createNotificationPrefs = defineFactory({
  confirmations: true,
  reminders: true,
  changes: true,
  waitlist: true,
  chargeRequests: true,
  reminderLeadHours: 2,
});
