ALTER TABLE listings
  ADD COLUMN adopter_id uuid REFERENCES users ON DELETE SET NULL,
  -- When the owner was last asked "still available?". A later updated_at answers the question.
  ADD COLUMN availability_asked_at timestamptz(3);
CREATE INDEX listings_adopter_index ON listings (adopter_id) WHERE adopter_id IS NOT NULL;

-- My Pets lists the groups by descending rank, so those that need the owner's attention are first.
CREATE FUNCTION get_status_rank(status text) RETURNS integer LANGUAGE sql IMMUTABLE AS $$
  SELECT array_position('{archived,adopted,reserved,available,draft,hidden}'::text[], status)
$$;
CREATE INDEX listings_owner_group_index
  ON listings (owner_id, get_status_rank(visible_status), created_at, id) WHERE NOT is_deleted;

CREATE TABLE saved_searches (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  filters jsonb NOT NULL,
  created_at timestamptz(3) NOT NULL,
  -- Pets published after viewed_at count as new in the app.
  viewed_at timestamptz(3) NOT NULL,
  -- Pets published up to digested_at have been considered for a digest.
  digested_at timestamptz(3) NOT NULL,
  CONSTRAINT saved_searches_filters_key UNIQUE (user_id, filters)
);

-- Kept apart from saved_searches, so that deleting a search cannot allow a second digest that day.
CREATE TABLE search_digests (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  sent_on date NOT NULL
);
