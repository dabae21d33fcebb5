-- Links a listing to the spreadsheet row that it came from.
CREATE TABLE listing_codes (
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The normalised code or, for a row without one, a hash of the row's values.
  import_key text NOT NULL,
  -- The lister's own code, as typed.
  code text,
  listing_id uuid NOT NULL UNIQUE REFERENCES listings ON DELETE CASCADE,
  -- A hash of each field as last imported. An unchanged cell never undoes an edit made in the app.
  value_hashes jsonb NOT NULL,
  photo_file_names text[] NOT NULL,
  PRIMARY KEY (owner_id, import_key)
);
