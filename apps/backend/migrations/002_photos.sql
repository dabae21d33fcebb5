CREATE TABLE photos (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Clients may choose the id, so the file address uses this server-generated key instead.
  key text NOT NULL UNIQUE,
  placeholder text NOT NULL,
  width integer NOT NULL CHECK (width > 0),
  height integer NOT NULL CHECK (height > 0),
  enhanced boolean NOT NULL DEFAULT false,
  cuteness_score integer CHECK (cuteness_score BETWEEN 0 AND 100),
  cuteness_tips text[] CHECK (cardinality(cuteness_tips) <= 3),
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX photos_owner_index ON photos (owner_id);

-- One row for each record that shows a photo. These rows decide whether and how it is served.
CREATE TABLE photo_attachments (
  subject_type text NOT NULL,
  subject_id uuid NOT NULL,
  photo_id uuid NOT NULL REFERENCES photos ON DELETE CASCADE,
  visibility text NOT NULL CHECK (visibility IN ('public', 'private', 'hidden')),
  PRIMARY KEY (subject_type, subject_id, photo_id)
);
CREATE INDEX photo_attachments_photo_index ON photo_attachments (photo_id);
