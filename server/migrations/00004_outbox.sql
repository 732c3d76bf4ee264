-- +goose Up
-- Calls to outside systems that have been committed and not yet delivered.
CREATE TABLE outbox_messages (
  id              uuid PRIMARY KEY,
  kind            text        NOT NULL,
  payload         jsonb       NOT NULL,
  attempt_count   integer     NOT NULL,
  next_attempt_at timestamptz NOT NULL,
  created_at      timestamptz NOT NULL
);
CREATE INDEX outbox_messages_by_next_attempt ON outbox_messages (kind, next_attempt_at, id);

CREATE TABLE idempotency_keys (
  business_id     uuid        NOT NULL REFERENCES businesses,
  operation       text        NOT NULL,
  key             text        NOT NULL,
  request_hash    text        NOT NULL,
  response_status integer     NOT NULL,
  response_body   bytea,
  created_at      timestamptz NOT NULL,
  PRIMARY KEY (business_id, operation, key)
);
CREATE INDEX idempotency_keys_by_creation ON idempotency_keys (created_at);

-- +goose Down
DROP TABLE idempotency_keys, outbox_messages;
