-- +goose Up
CREATE TABLE waivers (
  id              uuid PRIMARY KEY,
  business_id     uuid    NOT NULL REFERENCES businesses,
  current_version integer NOT NULL
);
CREATE INDEX waivers_by_business ON waivers (business_id);

CREATE TABLE waiver_versions (
  waiver_id uuid    NOT NULL REFERENCES waivers,
  version   integer NOT NULL,
  title     text    NOT NULL,
  body      text    NOT NULL,
  fields    jsonb   NOT NULL,
  PRIMARY KEY (waiver_id, version)
);

CREATE TABLE waiver_signatures (
  id        uuid PRIMARY KEY,
  waiver_id uuid        NOT NULL,
  version   integer     NOT NULL,
  user_id   uuid        NOT NULL REFERENCES users,
  answers   jsonb       NOT NULL,
  signed_at timestamptz NOT NULL,
  FOREIGN KEY (waiver_id, version) REFERENCES waiver_versions
);
CREATE INDEX waiver_signatures_by_user ON waiver_signatures (user_id, waiver_id);
CREATE INDEX waiver_signatures_by_waiver ON waiver_signatures (waiver_id, signed_at, id);

-- +goose Down
DROP TABLE waiver_signatures, waiver_versions, waivers;
