CREATE TABLE devices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token text NOT NULL UNIQUE,
  platform text NOT NULL CHECK (platform IN ('ios', 'android', 'web')),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX devices_user_index ON devices (user_id);
CREATE INDEX devices_session_index ON devices (session_id);

CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The user whose name or words the text quotes; erasing that user erases the notification.
  source_user_id uuid REFERENCES users ON DELETE CASCADE,
  category text NOT NULL,
  collapse_key text,
  title text NOT NULL,
  body text NOT NULL,
  path text NOT NULL,
  is_read boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  CONSTRAINT notifications_collapse_key UNIQUE (user_id, collapse_key)
);
CREATE INDEX notifications_user_index ON notifications (user_id, created_at, id);
CREATE INDEX notifications_source_user_index ON notifications (source_user_id);
