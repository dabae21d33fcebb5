CREATE EXTENSION IF NOT EXISTS btree_gist;

-- English stemming without stop words: "kittens" finds "kitten", and a pet named "Will" is indexed.
CREATE TEXT SEARCH DICTIONARY stem_only (TEMPLATE = snowball, LANGUAGE = english);
CREATE TEXT SEARCH CONFIGURATION pet_search (COPY = simple);
ALTER TEXT SEARCH CONFIGURATION pet_search ALTER MAPPING FOR asciiword WITH stem_only;

CREATE TABLE listings (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL,
  owner_is_active boolean NOT NULL DEFAULT true,
  status text NOT NULL CHECK (status IN ('draft', 'available', 'reserved', 'adopted', 'archived')),
  is_hidden boolean NOT NULL DEFAULT false,
  -- The status that clients see: the lifecycle status, unless the listing or its owner is hidden.
  visible_status text NOT NULL GENERATED ALWAYS AS (
    CASE WHEN is_hidden OR NOT owner_is_active THEN 'hidden' ELSE status END
  ) STORED,
  -- A deleted listing keeps its id and name, for the favourites and chats that refer to it.
  is_deleted boolean NOT NULL DEFAULT false,
  version integer NOT NULL,
  name text NOT NULL CHECK (char_length(name) <= 30),
  species text CHECK (species IN ('cat', 'dog', 'rabbit', 'bird', 'other')),
  breed text,
  -- Estimated birth date in days since 1970, so that the age advances with time.
  birth_day integer,
  gender text NOT NULL CHECK (gender IN ('male', 'female', 'unknown')),
  vaccinated boolean,
  spayed boolean,
  group_size integer NOT NULL CHECK (group_size BETWEEN 1 AND 20),
  fee_sen integer NOT NULL CHECK (fee_sen >= 0),
  state text,
  city text NOT NULL,
  lat double precision,
  lng double precision,
  area_lat double precision,
  area_lng double precision,
  -- The grid cell centre in Mercator metres, offset by under a metre per id to keep ties few.
  sort_point point,
  cover_key text,
  cover_placeholder text,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  published_at timestamptz(3),
  adopted_at timestamptz(3),
  colours text[] NOT NULL,
  photo_ids uuid[] NOT NULL CHECK (cardinality(photo_ids) <= 10),
  summary_points text[] NOT NULL CHECK (cardinality(summary_points) <= 5),
  description text NOT NULL CHECK (char_length(description) <= 3000),
  search_vector tsvector NOT NULL,
  FOREIGN KEY (owner_id, owner_is_active) REFERENCES users (id, is_active)
    ON UPDATE CASCADE ON DELETE CASCADE
);
CREATE INDEX listings_owner_index ON listings (owner_id, created_at, id);

-- Browse runs on cached plans, which cannot adapt to filter values. So the filters are index keys,
-- which skips non-matching pets without reading their rows, and each sort order has a predicate
-- that admits only the indexes that already deliver that order.
CREATE INDEX listings_newest_index
  ON listings (published_at, id, birth_day, gender, vaccinated, spayed)
  WHERE visible_status = 'available' AND published_at IS NOT NULL;
CREATE INDEX listings_newest_by_state_index
  ON listings (state, published_at, id, birth_day, gender, vaccinated, spayed, species)
  WHERE visible_status = 'available' AND published_at IS NOT NULL;
CREATE INDEX listings_newest_by_species_index
  ON listings (species, published_at, id, birth_day, gender, vaccinated, spayed)
  WHERE visible_status = 'available' AND published_at IS NOT NULL;
CREATE INDEX listings_nearest_index ON listings USING gist (sort_point, birth_day, state, species)
  WHERE visible_status = 'available' AND sort_point IS NOT NULL;
CREATE INDEX listings_search_index ON listings USING gin (search_vector)
  WHERE visible_status = 'available';
CREATE INDEX listings_adopted_index ON listings (adopted_at) WHERE visible_status = 'adopted';

CREATE TABLE favourites (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (listing_id, user_id)
);
CREATE INDEX favourites_user_index ON favourites (user_id, created_at, listing_id);
