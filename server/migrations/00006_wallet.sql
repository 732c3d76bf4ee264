-- +goose Up
-- A wallet's row is also the lock on its user's entitlements at the business.
CREATE TABLE wallets (
  user_id        uuid   NOT NULL REFERENCES users,
  business_id    uuid   NOT NULL REFERENCES businesses,
  credit_balance bigint NOT NULL CHECK (credit_balance >= 0),
  points_balance bigint NOT NULL CHECK (points_balance >= 0),
  last_entry_at  timestamptz,
  PRIMARY KEY (user_id, business_id)
);

CREATE TABLE ledger_entries (
  id            uuid PRIMARY KEY,
  user_id       uuid        NOT NULL,
  business_id   uuid        NOT NULL,
  kind          text        NOT NULL CHECK (kind IN ('credit', 'points')),
  delta         bigint      NOT NULL CHECK (delta <> 0),
  balance_after bigint      NOT NULL CHECK (balance_after >= 0),
  reason        text        NOT NULL,
  order_id      uuid,
  created_at    timestamptz NOT NULL,
  FOREIGN KEY (user_id, business_id) REFERENCES wallets
);
CREATE INDEX ledger_entries_by_user ON ledger_entries (user_id, business_id, created_at, id);
CREATE INDEX ledger_entries_by_business ON ledger_entries (business_id, created_at, id);

CREATE TABLE entitlements (
  id                 uuid PRIMARY KEY,
  business_id        uuid        NOT NULL REFERENCES businesses,
  user_id            uuid        REFERENCES users,
  purchaser_id       uuid        REFERENCES users,
  type               text        NOT NULL CHECK (type IN ('pack', 'pass', 'membership', 'voucher')),
  name               text        NOT NULL,
  categories         jsonb       NOT NULL,
  covers_companions  boolean     NOT NULL,
  -- Credits of a pack, or minor units of a voucher.
  initial_balance    bigint      NOT NULL,
  balance            bigint      NOT NULL CHECK (balance BETWEEN 0 AND initial_balance),
  code               text,
  normalized_code    text,
  valid_from         timestamptz NOT NULL,
  valid_to           timestamptz CHECK (valid_to >= valid_from),
  is_revoked         boolean     NOT NULL,
  is_expiry_notified boolean     NOT NULL,
  created_at         timestamptz NOT NULL,
  CHECK (user_id IS NOT NULL OR type = 'voucher'),
  CONSTRAINT entitlements_unique_code UNIQUE (business_id, normalized_code)
);
CREATE INDEX entitlements_by_holder ON entitlements (COALESCE(user_id, purchaser_id), business_id);
CREATE INDEX entitlements_by_business ON entitlements (business_id, created_at, id);
CREATE INDEX entitlements_awaiting_reminder ON entitlements (valid_to) WHERE balance > 0 AND NOT is_expiry_notified;

CREATE TABLE entitlement_usages (
  id             uuid PRIMARY KEY,
  entitlement_id uuid        NOT NULL REFERENCES entitlements,
  delta          bigint      NOT NULL CHECK (delta <> 0),
  balance_after  bigint      NOT NULL,
  reason         text        NOT NULL,
  order_id       uuid        NOT NULL,
  created_at     timestamptz NOT NULL
);
CREATE INDEX entitlement_usages_by_entitlement ON entitlement_usages (entitlement_id, created_at, id);

CREATE TABLE voucher_code_failures (
  id        uuid PRIMARY KEY,
  user_id   uuid        NOT NULL REFERENCES users,
  failed_at timestamptz NOT NULL
);
CREATE INDEX voucher_code_failures_by_user ON voucher_code_failures (user_id, failed_at);

-- +goose Down
DROP TABLE voucher_code_failures, entitlement_usages, entitlements, ledger_entries, wallets;
