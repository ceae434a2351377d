-- Up Migration

-- The records in the latest file for each area: an OSM region, a Toilet Map state or a city.
-- A record is dropped once no area lists it, so overlapping areas cannot hide each other's records.
CREATE TABLE source_listings (
  source_id text NOT NULL,
  external_id text NOT NULL,
  area text NOT NULL,
  -- A file cut at a line break is still valid CSV; the loss of this row reveals the cut.
  is_last_row boolean NOT NULL,
  PRIMARY KEY (source_id, external_id, area)
);

-- The comparison of an area's previous file with the new one.
CREATE INDEX source_listings_area_index ON source_listings (source_id, area);
