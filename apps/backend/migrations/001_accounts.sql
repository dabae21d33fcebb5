CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  auth_channel text NOT NULL CHECK (auth_channel IN ('mail', 'sms')),
  auth_id text NOT NULL UNIQUE,
  display_name text NOT NULL CHECK (char_length(display_name) BETWEEN 2 AND 40),
  role text NOT NULL DEFAULT 'member' CHECK (role IN ('member', 'moderator', 'admin')),
  lister_type text NOT NULL DEFAULT 'individual'
    CHECK (lister_type IN ('individual', 'rescuer', 'shelter')),
  is_verified boolean NOT NULL DEFAULT false,
  state text,
  locale text NOT NULL CHECK (locale IN ('en', 'ms', 'zh')),
  push_opt_in boolean NOT NULL DEFAULT true,
  muted_categories text[] NOT NULL DEFAULT '{}',
  created_at timestamptz(3) NOT NULL,
  deletion_requested_at timestamptz(3),
  suspended_at timestamptz(3),
  is_active boolean NOT NULL
    GENERATED ALWAYS AS (deletion_requested_at IS NULL AND suspended_at IS NULL) STORED,
  -- Public content references (id, is_active) with ON UPDATE CASCADE. Deactivating an account
  -- therefore hides its content in the same statement, and list queries need no join.
  CONSTRAINT users_id_is_active_key UNIQUE (id, is_active)
);

CREATE TABLE sign_in_challenges (
  token_hash bytea PRIMARY KEY,
  auth_channel text NOT NULL,
  auth_id text NOT NULL,
  code_hash bytea NOT NULL,
  guess_count integer NOT NULL DEFAULT 0,
  is_consumed boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX sign_in_challenges_auth_id_index ON sign_in_challenges (auth_id, created_at);

CREATE TABLE authorization_codes (
  code_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  code_challenge text NOT NULL,
  redirect_uri text NOT NULL,
  is_new_user boolean NOT NULL,
  created_at timestamptz(3) NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash bytea NOT NULL UNIQUE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX sessions_user_index ON sessions (user_id);
