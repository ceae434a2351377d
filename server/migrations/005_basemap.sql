-- Up Migration

-- Each region owns its rows, so overlapping regions can be imported again independently.
CREATE TABLE basemap_features (
  region_id integer NOT NULL REFERENCES osm_regions ON DELETE CASCADE,
  -- NULL for sea polygons, which are derived. The pieces of a subdivided area share one value.
  osm_id text,
  layer text NOT NULL,
  min_zoom smallint NOT NULL,
  is_bridge boolean NOT NULL DEFAULT false,
  name text,
  geometry geometry(Geometry, 3857) NOT NULL
);

-- Serves the deletion of a region's rows before it is imported again, and the sea builder.
CREATE INDEX basemap_features_layer_index ON basemap_features (region_id, layer);

-- These serve the tile queries. The partial ones keep a low-zoom tile from scanning every building under it.
CREATE INDEX basemap_features_geometry_index ON basemap_features USING gist (geometry);
CREATE INDEX basemap_features_zoom_14_index ON basemap_features USING gist (geometry) WHERE min_zoom <= 14;
CREATE INDEX basemap_features_zoom_11_index ON basemap_features USING gist (geometry) WHERE min_zoom <= 11;
CREATE INDEX basemap_features_zoom_8_index ON basemap_features USING gist (geometry) WHERE min_zoom <= 8;
