CREATE TABLE ai_usage (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The calendar date in Asia/Kuala_Lumpur.
  date date NOT NULL,
  count integer NOT NULL CHECK (count >= 0),
  PRIMARY KEY (user_id, date)
);

-- The score and tips are columns of photos. This table adds what the history needs.
CREATE TABLE cuteness_results (
  photo_id uuid PRIMARY KEY REFERENCES photos ON DELETE CASCADE,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- A listing or showcase id. It has no foreign key: an editor scores photos before its first save.
  pet_id uuid,
  factor_points jsonb NOT NULL,
  scored_at timestamptz(3) NOT NULL
);
CREATE INDEX cuteness_results_owner_index ON cuteness_results (owner_id, scored_at, photo_id);

-- An original is attached to its enhanced copy, so it is kept for as long as the copy exists.
ALTER TABLE photo_attachments ADD COLUMN enhanced_photo_id uuid
  GENERATED ALWAYS AS (CASE WHEN subject_type = 'enhancement' THEN subject_id END) STORED
  REFERENCES photos ON DELETE CASCADE;
CREATE INDEX photo_attachments_enhanced_photo_index ON photo_attachments (enhanced_photo_id)
  WHERE enhanced_photo_id IS NOT NULL;

-- The appearance of the animal in a report photo, as a vector of signed bytes.
CREATE TABLE photo_descriptors (
  photo_id uuid PRIMARY KEY REFERENCES photos ON DELETE CASCADE,
  descriptor bytea NOT NULL
);

CREATE TABLE showcases (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL,
  owner_is_active boolean NOT NULL DEFAULT true,
  is_public boolean NOT NULL,
  is_hidden boolean NOT NULL DEFAULT false,
  version integer NOT NULL DEFAULT 1,
  -- The listing through which the owner adopted this pet.
  source_listing_id uuid REFERENCES listings ON DELETE SET NULL,
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 30),
  species text NOT NULL CHECK (species IN ('cat', 'dog', 'rabbit', 'bird', 'other')),
  breed text NOT NULL,
  gender text NOT NULL CHECK (gender IN ('male', 'female', 'unknown')),
  colours text[] NOT NULL,
  birthday date,
  story text NOT NULL CHECK (char_length(story) <= 3000),
  photo_ids uuid[] NOT NULL CHECK (cardinality(photo_ids) <= 10),
  created_at timestamptz(3) NOT NULL,
  FOREIGN KEY (owner_id, owner_is_active) REFERENCES users (id, is_active)
    ON UPDATE CASCADE ON DELETE CASCADE
);
CREATE INDEX showcases_owner_index ON showcases (owner_id, created_at);
CREATE UNIQUE INDEX showcases_source_listing_index ON showcases (source_listing_id, owner_id);
