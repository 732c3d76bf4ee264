-- +goose Up
CREATE TABLE notifications (
  id                uuid PRIMARY KEY,
  user_id           uuid        NOT NULL REFERENCES users,
  business_id       uuid        NOT NULL REFERENCES businesses,
  type              text        NOT NULL
    CHECK (type IN ('confirmation', 'reminder', 'change', 'waitlist', 'charge_request')),
  title             text        NOT NULL,
  body              text        NOT NULL,
  booking_id        uuid,
  waitlist_entry_id uuid,
  charge_request_id uuid,
  order_id          uuid,
  entitlement_id    uuid,
  mentioned_user_id uuid,
  mentioned_name    text        NOT NULL DEFAULT '',
  is_read           boolean     NOT NULL,
  created_at        timestamptz NOT NULL
);
CREATE INDEX notifications_by_user ON notifications (user_id, created_at, id);
CREATE INDEX notifications_unread ON notifications (user_id) WHERE NOT is_read;
CREATE INDEX notifications_by_mentioned_user ON notifications (mentioned_user_id) WHERE mentioned_user_id IS NOT NULL;

-- A user without a row has the default preferences.
CREATE TABLE notification_prefs (
  user_id             uuid PRIMARY KEY REFERENCES users,
  confirmations       boolean NOT NULL,
  reminders           boolean NOT NULL,
  changes             boolean NOT NULL,
  waitlist            boolean NOT NULL,
  charge_requests     boolean NOT NULL,
  reminder_lead_hours integer NOT NULL CHECK (reminder_lead_hours BETWEEN 1 AND 48)
);

-- A push token is registered for as long as the auth session that registered it.
CREATE TABLE devices (
  id              uuid PRIMARY KEY,
  user_id         uuid NOT NULL REFERENCES users,
  auth_session_id uuid NOT NULL REFERENCES auth_sessions ON DELETE CASCADE,
  platform        text NOT NULL CHECK (platform IN ('ios', 'android')),
  push_token      text NOT NULL UNIQUE
);
CREATE INDEX devices_by_user ON devices (user_id);
CREATE INDEX devices_by_auth_session ON devices (auth_session_id);

-- +goose Down
DROP TABLE devices, notification_prefs, notifications;
