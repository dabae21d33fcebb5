-- Mercator metres. Across Malaysia, planar distance is within 1% of great-circle distance.
CREATE FUNCTION project_to_mercator(lat double precision, lng double precision) RETURNS point
  LANGUAGE sql IMMUTABLE
  RETURN point(6371008.8 * radians(lng), 6371008.8 * asinh(tan(radians(lat))));

-- The grid cells in which a pet has been available. Nearest-first visits the cells by distance and
-- reads each one's pets from a B-tree, so its cost does not grow with the pets in a cell, and a
-- cursor is a seek. A cell that has emptied stays: it names no one, and costs one index probe.
CREATE TABLE listing_cells (
  area_lat double precision,
  area_lng double precision,
  state text,
  sort_point point NOT NULL GENERATED ALWAYS AS (project_to_mercator(area_lat, area_lng)) STORED,
  PRIMARY KEY (area_lat, area_lng, state)
);
CREATE INDEX listing_cells_nearest_index ON listing_cells USING gist (state, sort_point);

-- Inserts in key order, so that two concurrent statements cannot deadlock.
CREATE FUNCTION add_listing_cells() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO listing_cells (area_lat, area_lng, state)
  SELECT DISTINCT area_lat, area_lng, state FROM updated_listings
  WHERE status = 'available' AND (area_lat, area_lng, state) IS NOT NULL
  ORDER BY area_lat, area_lng, state
  ON CONFLICT DO NOTHING;
  RETURN NULL;
END
$$;
-- A listing is inserted as a draft, so only an update can make it available.
CREATE TRIGGER listings_add_cells AFTER UPDATE ON listings
  REFERENCING NEW TABLE AS updated_listings
  FOR EACH STATEMENT EXECUTE FUNCTION add_listing_cells();

INSERT INTO listing_cells (area_lat, area_lng, state)
SELECT DISTINCT area_lat, area_lng, state FROM listings
WHERE status = 'available' AND (area_lat, area_lng, state) IS NOT NULL;
ANALYZE listing_cells;

ALTER TABLE listings DROP COLUMN sort_point;
CREATE INDEX listings_cell_index
  ON listings (area_lat, area_lng, id, birth_day, spayed, vaccinated, gender, species, state)
  WHERE visible_status = 'available';
