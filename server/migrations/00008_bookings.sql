-- +goose Up
CREATE TABLE bookings (
  id                  uuid PRIMARY KEY,
  session_id          uuid        NOT NULL REFERENCES sessions,
  -- Copies of the session's columns, for the indexes below.
  business_id         uuid        NOT NULL,
  starts_at           timestamptz NOT NULL,
  status              text        NOT NULL
    CHECK (status IN ('pending_payment', 'confirmed', 'checked_in', 'cancelled', 'no_show')),
  -- The session's terms when the booking was confirmed.
  price               bigint      NOT NULL,
  member_price        bigint,
  cancel_cutoff_hours integer     NOT NULL,
  checkin_code        text,
  -- The deadline of the hold or, once the booking is confirmed, of its unpaid companions.
  payment_due_at      timestamptz,
  time_changed_at     timestamptz,
  rescheduled_at      timestamptz,
  checked_in_at       timestamptz,
  confirmed_at        timestamptz,
  created_at          timestamptz NOT NULL
);
CREATE INDEX bookings_by_session ON bookings (session_id, payment_due_at);
CREATE INDEX bookings_by_business ON bookings (business_id, confirmed_at, id) WHERE confirmed_at IS NOT NULL;
CREATE INDEX bookings_confirmed_by_start ON bookings (starts_at) WHERE status = 'confirmed';
CREATE UNIQUE INDEX bookings_by_checkin_code ON bookings (checkin_code, business_id) WHERE checkin_code IS NOT NULL;

CREATE TABLE participants (
  id                  uuid PRIMARY KEY,
  booking_id          uuid    NOT NULL REFERENCES bookings,
  -- A copy of the booking's column, for the indexes below.
  session_id          uuid    NOT NULL,
  -- The booker has index 0.
  party_index         integer NOT NULL,
  user_id             uuid    REFERENCES users,
  name                text    NOT NULL,
  email               text    NOT NULL,
  pays_own            boolean NOT NULL,
  payment_status      text    NOT NULL CHECK (payment_status IN ('paid', 'awaiting', 'expired')),
  payment_token       text,
  order_id            uuid    REFERENCES orders,
  -- NULL while the participant is in the party.
  cancellation_reason text CHECK (cancellation_reason IN (
    'hold_expired', 'hold_released', 'cancelled_by_booker', 'cancelled_by_business', 'companion_left',
    'companion_expired'
  )),
  UNIQUE (booking_id, party_index)
);
CREATE INDEX participants_by_user ON participants (user_id, session_id);
CREATE UNIQUE INDEX participants_by_payment_token ON participants (payment_token) WHERE payment_token IS NOT NULL;
CREATE UNIQUE INDEX participants_one_booking_per_session ON participants (user_id, session_id)
  WHERE order_id IS NOT NULL AND cancellation_reason IS NULL;

CREATE TABLE reminders (
  participant_id uuid        NOT NULL REFERENCES participants,
  starts_at      timestamptz NOT NULL,
  -- NULL once the reminder has been sent or skipped.
  due_at         timestamptz,
  is_sent        boolean     NOT NULL,
  PRIMARY KEY (participant_id, starts_at)
);
CREATE INDEX reminders_by_due_time ON reminders (due_at) WHERE due_at IS NOT NULL;

-- +goose Down
DROP TABLE reminders, participants, bookings;
