-- +goose Up
CREATE TABLE products (
  id                uuid PRIMARY KEY,
  business_id       uuid    NOT NULL REFERENCES businesses,
  type              text    NOT NULL CHECK (type IN ('pack', 'pass', 'membership', 'voucher')),
  name              text    NOT NULL,
  categories        jsonb   NOT NULL,
  covers_companions boolean NOT NULL,
  initial_balance   bigint  NOT NULL CHECK (initial_balance >= 0),
  description       text    NOT NULL,
  price             bigint  NOT NULL CHECK (price >= 0),
  validity_days     integer CHECK (validity_days >= 1),
  is_archived       boolean NOT NULL
);
CREATE INDEX products_by_business ON products (business_id);

CREATE TABLE charge_requests (
  id          uuid PRIMARY KEY,
  business_id uuid        NOT NULL REFERENCES businesses,
  user_id     uuid        NOT NULL REFERENCES users,
  amount      bigint      NOT NULL CHECK (amount > 0),
  reason      text        NOT NULL,
  method      text        NOT NULL CHECK (method IN ('card', 'credit')),
  status      text        NOT NULL CHECK (status IN ('pending', 'approved', 'declined', 'expired')),
  order_id    uuid,
  expires_at  timestamptz NOT NULL,
  created_at  timestamptz NOT NULL
);
CREATE INDEX charge_requests_by_user ON charge_requests (user_id, business_id, created_at, id);
CREATE INDEX charge_requests_by_business ON charge_requests (business_id, created_at, id);
CREATE INDEX charge_requests_pending ON charge_requests (expires_at) WHERE status = 'pending';

CREATE TABLE orders (
  id                       uuid PRIMARY KEY,
  business_id              uuid        NOT NULL REFERENCES businesses,
  user_id                  uuid        NOT NULL REFERENCES users,
  title                    text        NOT NULL,
  -- No foreign key: an order is inserted before its booking, outside the session's lock.
  booking_id               uuid,
  product_id               uuid        REFERENCES products,
  charge_request_id        uuid        REFERENCES charge_requests,
  entitlement_id           uuid        REFERENCES entitlements,
  status                   text        NOT NULL CHECK (status IN ('pending', 'paid', 'refunded', 'failed')),
  lines                    jsonb       NOT NULL,
  total                    bigint      NOT NULL CHECK (total >= 0),
  payments                 jsonb,
  intent_id                uuid,
  card                     jsonb,
  refunds                  jsonb,
  refunded_participant_ids jsonb,
  receipt_no               bigint,
  created_at               timestamptz NOT NULL,
  paid_at                  timestamptz,
  CHECK (num_nonnulls(booking_id, product_id, charge_request_id) = 1),
  CHECK ((receipt_no IS NOT NULL) = (status IN ('paid', 'refunded')))
);
CREATE INDEX orders_by_user ON orders (user_id, business_id, paid_at, id);
CREATE INDEX orders_by_business ON orders (business_id, paid_at, id) WHERE paid_at IS NOT NULL;
CREATE UNIQUE INDEX orders_by_receipt_no ON orders (business_id, receipt_no) WHERE receipt_no IS NOT NULL;

ALTER TABLE charge_requests ADD FOREIGN KEY (order_id) REFERENCES orders;
ALTER TABLE ledger_entries ADD FOREIGN KEY (order_id) REFERENCES orders;
ALTER TABLE entitlement_usages ADD FOREIGN KEY (order_id) REFERENCES orders;

CREATE TABLE receipt_counters (
  business_id     uuid PRIMARY KEY REFERENCES businesses,
  last_receipt_no bigint NOT NULL
);

CREATE TABLE saved_cards (
  id           uuid PRIMARY KEY,
  user_id      uuid        NOT NULL REFERENCES users,
  brand        text        NOT NULL,
  last4        text        NOT NULL,
  exp_month    integer     NOT NULL,
  exp_year     integer     NOT NULL,
  token        text        NOT NULL,
  fingerprint  text        NOT NULL,
  last_used_at timestamptz NOT NULL,
  UNIQUE (user_id, fingerprint)
);

-- An attempt's id is also the id of its intent at the gateway.
CREATE TABLE payment_attempts (
  id               uuid PRIMARY KEY,
  order_id         uuid        NOT NULL REFERENCES orders,
  status           text        NOT NULL
    CHECK (status IN ('processing', 'requires_challenge', 'succeeded', 'declined', 'failed', 'refunded')),
  breakdown        jsonb       NOT NULL,
  -- No foreign key: the user can delete the card while the attempt is open.
  saved_card_id    uuid,
  should_save_card boolean     NOT NULL,
  challenge_url    text        NOT NULL,
  decline_reason   text        NOT NULL,
  created_at       timestamptz NOT NULL
);
CREATE INDEX payment_attempts_by_order ON payment_attempts (order_id);
CREATE INDEX payment_attempts_open ON payment_attempts (created_at) WHERE status IN ('processing', 'requires_challenge');
CREATE UNIQUE INDEX payment_attempts_one_processing ON payment_attempts (order_id) WHERE status = 'processing';

-- +goose Down
DROP TABLE payment_attempts, saved_cards, receipt_counters, orders, charge_requests, products CASCADE;
