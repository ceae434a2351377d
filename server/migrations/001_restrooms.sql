-- Up Migration

CREATE EXTENSION IF NOT EXISTS postgis;
CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- In ascending precedence: a field comes from the highest tier that states it.
CREATE TYPE source_tier AS ENUM ('openStreetMap', 'government', 'community', 'moderator');

CREATE TABLE sources (
  id text PRIMARY KEY,
  tier source_tier NOT NULL,
  name text NOT NULL,
  -- The rest is null for the two built-in sources, which are never imported.
  attribution text,
  disclaimer text,
  url text,
  imported_at timestamptz
);

INSERT INTO sources (id, tier, name)
VALUES ('community', 'community', 'Community'), ('moderator', 'moderator', 'Moderator');

CREATE TABLE restrooms (
  id uuid PRIMARY KEY,
  created_at timestamptz NOT NULL DEFAULT now(),

  -- Resolved from source_records by refreshRestrooms.
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  location geography(Point, 4326) GENERATED ALWAYS AS (ST_Point(lng, lat, 4326)::geography) STORED,
  geohash text COLLATE "C" NOT NULL,
  country_code text NOT NULL,
  time_zone text NOT NULL,
  name text,
  room_type text NOT NULL,
  source_type text NOT NULL,
  source_name text,
  key_scheme text NOT NULL,
  key_scope text NOT NULL,
  after_hours_key_scheme text NOT NULL,
  access_type text NOT NULL,
  has_fee boolean,
  hours jsonb,
  hours_note text,
  entrance_instructions text,
  listed_attributes jsonb NOT NULL,
  has_active_source boolean NOT NULL,

  -- Summaries of the contribution tables, so that a read needs no join.
  tallies jsonb NOT NULL DEFAULT '[]',
  edited_hours jsonb,
  -- When each install's latest closed report stops counting, latest first.
  closed_report_expiries timestamptz[],

  is_hidden_by_moderator boolean NOT NULL DEFAULT false,
  merged_into_id uuid REFERENCES restrooms,
  is_visible boolean GENERATED ALWAYS AS
    (has_active_source AND NOT is_hidden_by_moderator AND merged_into_id IS NULL) STORED,

  -- The API's Restroom, serialised once per write instead of once per read.
  response_json text NOT NULL
)
-- Keeps a row with every tally inline and uncompressed.
WITH (toast_tuple_target = 8160);

-- GET /restrooms and GET /regions: one range scan per cell, in a stable order for the ETag.
CREATE INDEX restrooms_geohash_index ON restrooms (geohash, id) WHERE is_visible;
-- The 25 m lookups of POST /restrooms and of the importers.
CREATE INDEX restrooms_location_index ON restrooms USING gist (location);

CREATE TABLE source_records (
  source_id text NOT NULL REFERENCES sources,
  external_id text NOT NULL,
  -- Deferred because a new restroom's row is created from its records.
  restroom_id uuid NOT NULL REFERENCES restrooms DEFERRABLE INITIALLY DEFERRED,
  -- SourceRecordFields: only what the source states.
  fields jsonb NOT NULL,
  -- closed: the source says so. dropped: the source no longer has the row.
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'closed', 'dropped')),
  PRIMARY KEY (source_id, external_id)
);

-- refreshRestrooms, and the importers' check for a restroom's record from one source.
CREATE INDEX source_records_restroom_index ON source_records (restroom_id, source_id);

-- Merges objects; a key in a later row replaces the same key in an earlier row.
CREATE AGGREGATE jsonb_merge_agg(jsonb) (SFUNC = jsonb_concat, STYPE = jsonb, INITCOND = '{}');

CREATE FUNCTION format_timestamp(instant timestamptz) RETURNS text
LANGUAGE sql STABLE PARALLEL SAFE
RETURN to_char(instant AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

-- Contribution times are published to the day, so that they do not show when a person was on site.
CREATE FUNCTION format_day(instant timestamptz) RETURNS text
LANGUAGE sql STABLE PARALLEL SAFE
RETURN format_timestamp(date_trunc('day', instant, 'UTC'));

CREATE FUNCTION build_restroom_json(restroom restrooms) RETURNS text
LANGUAGE plpgsql STABLE PARALLEL SAFE AS $$
DECLARE
  closed_banner_report_count CONSTANT integer := 3;
  banner_expiry CONSTANT timestamptz := restroom.closed_report_expiries[closed_banner_report_count];
BEGIN
  RETURN (
    SELECT row_to_json(response)::text
    FROM (
      SELECT
        restroom.id AS "id",
        restroom.lat AS "lat",
        restroom.lng AS "lng",
        restroom.geohash AS "geohash",
        restroom.name AS "name",
        restroom.country_code AS "countryCode",
        restroom.time_zone AS "timeZone",
        restroom.room_type AS "roomType",
        restroom.source_type AS "sourceType",
        restroom.source_name AS "sourceName",
        restroom.key_scheme AS "keyScheme",
        restroom.key_scope AS "keyScope",
        restroom.after_hours_key_scheme AS "afterHoursKeyScheme",
        restroom.access_type AS "accessType",
        restroom.has_fee AS "hasFee",
        coalesce(restroom.edited_hours, restroom.hours) AS "hours",
        CASE WHEN restroom.edited_hours IS NULL THEN restroom.hours_note END AS "hoursNote",
        restroom.entrance_instructions AS "entranceInstructions",
        restroom.listed_attributes AS "listedAttributes",
        restroom.tallies AS "tallies",
        restroom.tallies @? '$[*] ? (@.attribute == "singleOccupancy" && @.yesWeight >= 2 && @.yesWeight > @.noWeight)'
          AS "singleOccConfirmed",
        (SELECT count(*) FROM unnest(restroom.closed_report_expiries) AS expiry WHERE expiry > now())
          AS "closedReports",
        CASE WHEN banner_expiry > now() THEN format_timestamp(banner_expiry) END AS "reportedClosedUntil",
        format_day(restroom.created_at) AS "createdAt"
    ) AS response
  );
END
$$;

CREATE FUNCTION store_restroom_json() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  NEW.response_json := build_restroom_json(NEW);
  RETURN NEW;
END
$$;

CREATE TRIGGER restrooms_store_json BEFORE INSERT OR UPDATE ON restrooms
FOR EACH ROW EXECUTE FUNCTION store_restroom_json();

-- Closed reports expire without a write, so the few rows that have any are serialised when read.
CREATE VIEW restroom_responses AS
SELECT
  id,
  geohash,
  is_visible,
  CASE WHEN closed_report_expiries IS NULL THEN response_json ELSE build_restroom_json(restrooms) END
    AS response_json
FROM restrooms;
