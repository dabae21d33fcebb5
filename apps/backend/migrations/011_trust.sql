CREATE DOMAIN flag_reason AS text
  CHECK (VALUE IN ('scam', 'wrong_info', 'abuse', 'outside_malaysia', 'other'));
CREATE DOMAIN flag_status AS text CHECK (VALUE IN ('open', 'actioned', 'dismissed'));

ALTER TABLE users
  ADD COLUMN suspension_reason flag_reason,
  ADD COLUMN terms_version text,
  ADD COLUMN terms_accepted_at timestamptz(3);
CREATE INDEX users_deletion_index ON users (deletion_requested_at)
  WHERE deletion_requested_at IS NOT NULL;

-- One row for each flagged item. A conversation has one for each flagged participant.
CREATE TABLE moderation_cases (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  target_type text NOT NULL CHECK (target_type IN ('listing', 'report', 'conversation')),
  target_id uuid NOT NULL,
  -- The lister, the author or the flagged participant.
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- A listing or report ends only with user_id; a conversation ends with either participant.
  conversation_id uuid
    GENERATED ALWAYS AS (CASE WHEN target_type = 'conversation' THEN target_id END) STORED
    REFERENCES conversations ON DELETE CASCADE,
  status flag_status NOT NULL DEFAULT 'open',
  -- Copied when the case opens, so that editing or deleting the item cannot remove the evidence.
  flagged_description text NOT NULL,
  -- The conversation's last message at the first decision. Moderators see nothing after it.
  decided_sequence integer,
  updated_at timestamptz(3) NOT NULL,
  CONSTRAINT moderation_cases_target_key UNIQUE (target_id, target_type, user_id)
);
CREATE INDEX moderation_cases_queue_index ON moderation_cases (status, updated_at, id);
CREATE INDEX moderation_cases_user_index ON moderation_cases (user_id);
CREATE INDEX moderation_cases_conversation_index ON moderation_cases (conversation_id);

CREATE TABLE flags (
  id uuid PRIMARY KEY,
  case_id uuid NOT NULL REFERENCES moderation_cases ON DELETE CASCADE,
  reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  reason flag_reason NOT NULL,
  note text NOT NULL CHECK (char_length(note) <= 500),
  status flag_status NOT NULL DEFAULT 'open',
  created_at timestamptz(3) NOT NULL,
  -- Covers decided flags too, so the same people cannot hide a restored listing again.
  CONSTRAINT flags_case_reporter_key UNIQUE (case_id, reporter_id)
);
CREATE INDEX flags_reporter_index ON flags (reporter_id, created_at);

-- Holds ids and fixed values only, so that an erased account leaves no name behind.
CREATE TABLE audit_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  action text NOT NULL,
  actor_id uuid REFERENCES users ON DELETE SET NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  case_id uuid REFERENCES moderation_cases ON DELETE SET NULL,
  reason flag_reason,
  role text,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX audit_entries_newest_index ON audit_entries (created_at, id);
CREATE INDEX audit_entries_user_index ON audit_entries (user_id, created_at, id);
CREATE INDEX audit_entries_actor_index ON audit_entries (actor_id);
CREATE INDEX audit_entries_case_index ON audit_entries (case_id);

-- A temporary address at which one moderator's session may load a photo, even a hidden one.
CREATE TABLE photo_grants (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  photo_id uuid NOT NULL REFERENCES photos ON DELETE CASCADE,
  expires_at timestamptz(3) NOT NULL,
  CONSTRAINT photo_grants_session_photo_key UNIQUE (session_id, photo_id)
);
CREATE INDEX photo_grants_photo_index ON photo_grants (photo_id);
