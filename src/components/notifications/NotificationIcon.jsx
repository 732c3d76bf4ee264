import { IconTile } from '../IconTile';

const TILES_BY_TYPE = {
  confirmation: { icon: 'check-circle-outline', tone: 'success' },
  reminder: { icon: 'clock-outline', tone: 'neutral' },
  change: { icon: 'calendar-sync-outline', tone: 'warning' },
  waitlist: { icon: 'ticket-confirmation-outline', tone: 'info' },
  charge_request: { icon: 'credit-card-clock-outline', tone: 'accent' },
};

/** The icon tile of a notification's `type`. A push message can have no type. */
export function NotificationIcon({ type }) {
  return <IconTile icon="bell-outline" {...TILES_BY_TYPE[type]} />;
}
