CREATE TABLE conversations (
  id uuid PRIMARY KEY,
  subject_type text NOT NULL CHECK (subject_type IN ('listing', 'report')),
  subject_id uuid NOT NULL,
  -- The lister of the pet, or the author of the report.
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  enquirer_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  owner_unread_count integer NOT NULL DEFAULT 0,
  enquirer_unread_count integer NOT NULL DEFAULT 0,
  -- The last message is summarised here, so that the inbox does not read the messages table.
  last_sequence integer NOT NULL DEFAULT 0,
  last_message_at timestamptz(3) NOT NULL,
  last_text text,
  is_last_from_owner boolean NOT NULL DEFAULT false,
  is_reply_expected boolean NOT NULL DEFAULT true,
  created_at timestamptz(3) NOT NULL,
  CONSTRAINT conversations_subject_enquirer_key UNIQUE (subject_id, subject_type, enquirer_id),
  CHECK (owner_id <> enquirer_id)
);
CREATE INDEX conversations_owner_index ON conversations (owner_id, last_message_at, id);
CREATE INDEX conversations_enquirer_index ON conversations (enquirer_id, last_message_at, id);
CREATE INDEX conversations_owner_unread_index ON conversations (owner_id)
  WHERE owner_unread_count > 0;
CREATE INDEX conversations_enquirer_unread_index ON conversations (enquirer_id)
  WHERE enquirer_unread_count > 0;

-- Each conversation twice: once from the side of each participant.
CREATE VIEW inbox_entries AS
  SELECT conversations.*, owner_id AS user_id, enquirer_id AS peer_id,
    owner_unread_count AS unread_count, NOT is_last_from_owner AS is_last_from_peer
  FROM conversations
  UNION ALL
  SELECT conversations.*, enquirer_id, owner_id, enquirer_unread_count, is_last_from_owner
  FROM conversations;

CREATE TABLE messages (
  id uuid PRIMARY KEY,
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  sequence integer NOT NULL CHECK (sequence > 0),
  sender_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  text text CHECK (char_length(text) BETWEEN 1 AND 2000),
  photo_id uuid REFERENCES photos ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  CONSTRAINT messages_sequence_key UNIQUE (conversation_id, sequence),
  CHECK (num_nonnulls(text, photo_id) = 1)
);
CREATE INDEX messages_sender_index ON messages (sender_id);
CREATE INDEX messages_photo_index ON messages (photo_id) WHERE photo_id IS NOT NULL;

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_blocked_index ON blocks (blocked_id);

CREATE TABLE saved_replies (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  text text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 1000),
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX saved_replies_user_index ON saved_replies (user_id);

-- Fixed choices only, so that each reader sees the card in their own language.
CREATE TABLE adopter_cards (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  home text NOT NULL CHECK (home IN ('landed', 'highRise', 'kampung', 'room')),
  other_pets text[] NOT NULL CHECK (other_pets <@ '{cat,dog,rabbit,bird,other}'),
  experience text NOT NULL CHECK (experience IN ('none', 'some', 'extensive')),
  will_neuter boolean
);

-- Pushes that committed with their message, and wait to join one delivery job.
CREATE TABLE pending_pushes (
  notification_id uuid NOT NULL
);
