CREATE EXTENSION IF NOT EXISTS fuzzystrmatch;

CREATE TABLE places (
  id uuid PRIMARY KEY,
  source_ref text NOT NULL UNIQUE,
  -- An admin changed or deleted the place, so an import leaves it alone.
  is_edited boolean NOT NULL DEFAULT false,
  -- A deleted place keeps its row, so that the next import does not bring it back.
  is_deleted boolean NOT NULL DEFAULT false,
  version integer NOT NULL DEFAULT 1,
  type text NOT NULL CHECK (type IN ('vet', 'store')),
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 120),
  address text NOT NULL,
  city text NOT NULL,
  state text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  -- Mercator metres.
  sort_point point NOT NULL,
  phone text,
  services text[] NOT NULL,
  search_words text[] NOT NULL,
  -- OpenStreetMap's opening_hours syntax. The next three columns are compiled from it.
  hours text,
  schedule json,
  -- Minutes since Monday 00:00 in Malaysia.
  open_minutes int4multirange NOT NULL,
  -- The day of compilation, if the hours depend on the date or on public holidays.
  schedule_date date
);
-- The filters are index keys, as in listings_nearest_index.
CREATE INDEX places_nearest_index ON places USING gist (sort_point, state, type)
  WHERE NOT is_deleted;
CREATE INDEX places_name_index ON places (left(lower(name), 40), id) WHERE NOT is_deleted;

CREATE INDEX users_staff_index ON users (role) WHERE role <> 'member';
