-- +goose Up
CREATE TABLE waitlist_entries (
  id               uuid PRIMARY KEY,
  -- Orders a session's queue. It is assigned under the session lock.
  sequence_no      bigint  GENERATED ALWAYS AS IDENTITY,
  session_id       uuid    NOT NULL REFERENCES sessions,
  user_id          uuid    NOT NULL REFERENCES users,
  party_size       integer NOT NULL CHECK (party_size >= 1),
  status           text    NOT NULL CHECK (status IN ('waiting', 'offered', 'claimed', 'expired', 'left')),
  offered_at       timestamptz,
  offer_expires_at timestamptz,
  booking_id       uuid    REFERENCES bookings
);
CREATE INDEX waitlist_entries_by_session ON waitlist_entries (session_id, sequence_no)
  WHERE status IN ('waiting', 'offered');
CREATE UNIQUE INDEX waitlist_entries_one_per_session ON waitlist_entries (user_id, session_id)
  WHERE status IN ('waiting', 'offered');

-- +goose Down
DROP TABLE waitlist_entries;
