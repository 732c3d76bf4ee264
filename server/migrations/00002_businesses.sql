-- +goose Up
CREATE TABLE businesses (
  id                 uuid PRIMARY KEY,
  name               text    NOT NULL,
  town               text    NOT NULL,
  address            text    NOT NULL,
  phone              text    NOT NULL,
  timezone           text    NOT NULL,
  currency           text    NOT NULL,
  checkin_window_min integer NOT NULL CHECK (checkin_window_min >= 0),
  offer_hold_min     integer NOT NULL CHECK (offer_hold_min >= 1),
  points_per_checkin integer NOT NULL CHECK (points_per_checkin >= 0),
  logo_id            uuid,
  -- The name and town without letter case, accents or punctuation.
  search_text        text    NOT NULL
);

CREATE TABLE staff_keys (
  business_id uuid PRIMARY KEY REFERENCES businesses,
  key_hash    text NOT NULL UNIQUE
);

-- The link between a user and a business.
CREATE TABLE customers (
  id          uuid PRIMARY KEY,
  business_id uuid        NOT NULL REFERENCES businesses,
  user_id     uuid        NOT NULL REFERENCES users,
  -- The name that staff entered.
  name        text        NOT NULL,
  member_tier text        NOT NULL,
  -- When the user first linked, booked or signed here. Until then staff cannot see the user's profile.
  linked_at   timestamptz,
  -- Whether the user has removed the business from their list.
  is_hidden   boolean     NOT NULL,
  created_at  timestamptz NOT NULL,
  UNIQUE (user_id, business_id)
);
CREATE INDEX customers_by_business ON customers (business_id, created_at, id);

-- +goose Down
DROP TABLE customers, staff_keys, businesses;
