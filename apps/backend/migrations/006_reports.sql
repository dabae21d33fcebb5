CREATE TABLE reports (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL,
  owner_is_active boolean NOT NULL DEFAULT true,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'reunited', 'closed')),
  is_hidden boolean NOT NULL DEFAULT false,
  -- The status that clients see: the lifecycle status, unless the report or its author is hidden.
  visible_status text NOT NULL GENERATED ALWAYS AS (
    CASE WHEN is_hidden OR NOT owner_is_active THEN 'hidden' ELSE status END
  ) STORED,
  version integer NOT NULL DEFAULT 1,
  kind text NOT NULL CHECK (kind IN ('lost', 'found')),
  species text NOT NULL CHECK (species IN ('cat', 'dog', 'rabbit', 'bird', 'other')),
  pet_name text CHECK (char_length(pet_name) BETWEEN 1 AND 30),
  gender text NOT NULL CHECK (gender IN ('male', 'female', 'unknown')),
  custody text CHECK (custody IN ('with_finder', 'roaming')),
  last_seen_at timestamptz(3) NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  -- The centre of the 500 m grid cell: the only point that queries and public replies may use.
  area_lat double precision NOT NULL,
  area_lng double precision NOT NULL,
  place_label text NOT NULL,
  state text NOT NULL,
  city text NOT NULL,
  cover_key text NOT NULL,
  cover_placeholder text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  closes_at timestamptz(3) NOT NULL,
  is_closing_announced boolean NOT NULL DEFAULT false,
  alert_status text NOT NULL DEFAULT 'skipped'
    CHECK (alert_status IN ('pending', 'sent', 'skipped')),
  alerted_count integer NOT NULL DEFAULT 0,
  allows_anonymous_sightings boolean NOT NULL DEFAULT true,
  microchip text,
  colours text[] NOT NULL,
  photo_ids uuid[] NOT NULL CHECK (cardinality(photo_ids) BETWEEN 1 AND 5),
  description text NOT NULL CHECK (char_length(description) <= 1500),
  FOREIGN KEY (owner_id, owner_is_active) REFERENCES users (id, is_active)
    ON UPDATE CASCADE ON DELETE CASCADE
);
CREATE INDEX reports_owner_index ON reports (owner_id, created_at, id);
-- The trailing keys let a newest-first scan reject distant reports without visiting the table.
CREATE INDEX reports_newest_index ON reports (created_at, id, area_lat, area_lng, kind, species)
  WHERE visible_status = 'open';
CREATE INDEX reports_area_index ON reports (area_lat, area_lng, kind, species)
  WHERE visible_status = 'open';
CREATE INDEX reports_nearest_index ON reports USING gist (point(area_lng, area_lat), kind, species)
  WHERE visible_status = 'open';
CREATE INDEX reports_microchip_index ON reports (microchip) WHERE microchip IS NOT NULL;
CREATE INDEX reports_closing_index ON reports (closes_at) WHERE visible_status = 'open';

CREATE TABLE sightings (
  id uuid PRIMARY KEY,
  report_id uuid NOT NULL REFERENCES reports ON DELETE CASCADE,
  -- NULL for a sighting added without an account.
  user_id uuid REFERENCES users ON DELETE CASCADE,
  photo_id uuid REFERENCES photos ON DELETE SET NULL,
  seen_at timestamptz(3) NOT NULL,
  lat double precision,
  lng double precision,
  place_label text NOT NULL,
  note text NOT NULL CHECK (char_length(note) <= 500),
  created_at timestamptz(3) NOT NULL,
  CHECK ((lat IS NULL) = (lng IS NULL))
);
CREATE INDEX sightings_report_index ON sightings (report_id, seen_at, id);
CREATE INDEX sightings_user_index ON sightings (user_id);
CREATE INDEX sightings_photo_index ON sightings (photo_id);

CREATE TABLE alert_subscriptions (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  area_lat double precision NOT NULL,
  area_lng double precision NOT NULL,
  radius_km integer NOT NULL CHECK (radius_km BETWEEN 1 AND 25),
  species text[] NOT NULL CHECK (cardinality(species) > 0),
  -- The Malaysian calendar day of the latest alert, and the number of alerts on that day.
  alert_day date,
  alert_count integer NOT NULL DEFAULT 0
);
CREATE INDEX alert_subscriptions_area_index ON alert_subscriptions (area_lat, area_lng);

-- The strong matches whose authors were notified, so that no pair is announced twice.
CREATE TABLE announced_matches (
  lost_report_id uuid NOT NULL REFERENCES reports ON DELETE CASCADE,
  -- A found report or a listing.
  subject_id uuid NOT NULL,
  -- A pair is announced again when a microchip number confirms it.
  is_microchip_match boolean NOT NULL,
  -- The user whose report or listing caused the announcement, for the daily cap.
  source_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (lost_report_id, subject_id, is_microchip_match)
);
CREATE INDEX announced_matches_source_user_index ON announced_matches (source_user_id, created_at);
