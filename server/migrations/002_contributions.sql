-- Up Migration

-- Rows in these tables are never deleted: a resent id must still be recognised
-- after its contribution was replaced or reverted.
-- contributor_digest is SHA-256 of the installId with the restroom id, so one
-- install's rows at two restrooms share no identifier.

CREATE TABLE confirmations (
  id uuid PRIMARY KEY,
  restroom_id uuid NOT NULL REFERENCES restrooms,
  contributor_digest bytea NOT NULL,
  -- Attribute to Answer, singleOccupancy included.
  answers jsonb NOT NULL,
  weight smallint NOT NULL CHECK (weight IN (1, 2)),
  created_at timestamptz NOT NULL,
  is_reverted boolean NOT NULL DEFAULT false
);

-- The 24 h check, and the recount of each install's latest confirmation.
CREATE INDEX confirmations_restroom_index
  ON confirmations (restroom_id, contributor_digest, created_at DESC);

CREATE TABLE closed_reports (
  id uuid PRIMARY KEY,
  restroom_id uuid NOT NULL REFERENCES restrooms,
  contributor_digest bytea NOT NULL,
  reason text NOT NULL,
  created_at timestamptz NOT NULL,
  is_reverted boolean NOT NULL DEFAULT false
);

-- A restroom's reports in the last 30 days.
CREATE INDEX closed_reports_restroom_index ON closed_reports (restroom_id, created_at);

CREATE TABLE hours_edits (
  id uuid PRIMARY KEY,
  -- Orders edits that share a timestamp or come from servers whose clocks differ.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  restroom_id uuid NOT NULL REFERENCES restrooms,
  contributor_digest bytea NOT NULL,
  days jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  is_reverted boolean NOT NULL DEFAULT false
);

-- A restroom's latest edit.
CREATE INDEX hours_edits_restroom_index ON hours_edits (restroom_id, sequence_number);
