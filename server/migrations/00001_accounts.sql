-- +goose Up
-- A row exists for every customer email, also before its first sign-in.
CREATE TABLE users (
  id         uuid PRIMARY KEY,
  email      text,
  name       text        NOT NULL,
  phone      text        NOT NULL,
  created_at timestamptz NOT NULL,
  deleted_at timestamptz,
  CHECK ((email IS NULL) = (deleted_at IS NOT NULL))
);
-- A partial index is not a key, so erasing an email does not block foreign-key checks on the user.
CREATE UNIQUE INDEX users_by_email ON users (email) WHERE email IS NOT NULL;

CREATE TABLE auth_sessions (
  id         uuid PRIMARY KEY,
  user_id    uuid        NOT NULL REFERENCES users,
  expires_at timestamptz NOT NULL
);
CREATE INDEX auth_sessions_by_user ON auth_sessions (user_id);
CREATE INDEX auth_sessions_by_expiry ON auth_sessions (expires_at);

-- The current sign-in code of an email, with its rate limit and lockout state.
CREATE TABLE auth_codes (
  email         text PRIMARY KEY,
  code_hash     text        NOT NULL,
  expires_at    timestamptz NOT NULL,
  send_times    jsonb       NOT NULL,
  attempt_count integer     NOT NULL,
  locked_until  timestamptz
);

-- +goose Down
DROP TABLE auth_codes, auth_sessions, users;
