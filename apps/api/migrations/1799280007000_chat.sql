CREATE TABLE conversations (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  kind text NOT NULL CHECK (kind IN ('direct', 'group')),
  -- The two user ids of a direct conversation, sorted and joined by a colon.
  pair_key text UNIQUE,
  created_by bigint REFERENCES profiles ON DELETE SET NULL,
  client_id uuid,
  name text,
  photo_key uuid REFERENCES media,
  add_policy text NOT NULL DEFAULT 'admins' CHECK (add_policy IN ('admins', 'all')),
  edit_policy text NOT NULL DEFAULT 'admins' CHECK (edit_policy IN ('admins', 'all')),
  last_sequence integer NOT NULL DEFAULT 0,
  -- Milliseconds, like the page cursor that holds it.
  last_message_at timestamptz(3) NOT NULL,
  UNIQUE (created_by, client_id)
);
CREATE INDEX ON conversations (photo_key) WHERE photo_key IS NOT NULL;

CREATE TABLE participants (
  conversation_id bigint NOT NULL REFERENCES conversations ON DELETE CASCADE,
  user_id bigint NOT NULL REFERENCES profiles ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('admin', 'member')),
  -- The participant reads the messages whose sequence is greater.
  joined_sequence integer NOT NULL DEFAULT 0,
  last_read_sequence integer NOT NULL DEFAULT 0,
  muted_until timestamptz,
  -- False for the user who did not start a direct conversation.
  is_listed_when_empty boolean NOT NULL DEFAULT true,
  joined_at timestamptz(3) NOT NULL,
  PRIMARY KEY (conversation_id, user_id)
);
CREATE INDEX ON participants (user_id);

CREATE TABLE messages (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  conversation_id bigint NOT NULL REFERENCES conversations ON DELETE CASCADE,
  sequence integer NOT NULL,
  sender_id bigint REFERENCES profiles ON DELETE SET NULL,
  client_id text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('text', 'photo', 'video', 'file', 'sharedPost', 'sharedProject')),
  body text,
  media_key uuid REFERENCES media,
  -- The id of a shared post or project. It has no foreign key, because the message outlives its target.
  ref_id bigint,
  reply_to_id bigint,
  created_at timestamptz NOT NULL,
  deleted_at timestamptz,
  -- With sender_id, unread messages are counted without reading the table.
  UNIQUE (conversation_id, sequence) INCLUDE (sender_id),
  UNIQUE (sender_id, client_id)
);
CREATE INDEX ON messages (media_key) WHERE media_key IS NOT NULL;
CREATE INDEX ON messages (ref_id, kind) WHERE ref_id IS NOT NULL;
CREATE INDEX ON messages (reply_to_id) WHERE reply_to_id IS NOT NULL;

-- Locks a conversation until the transaction ends and returns its state. Each statement of a volatile function
-- takes a new snapshot, so the result includes changes that committed while the caller waited for the lock.
CREATE FUNCTION lock_conversation(target_id bigint, OUT kind text, OUT last_sequence integer, OUT participant_ids bigint[])
LANGUAGE plpgsql VOLATILE AS $$
BEGIN
  SELECT conversations.kind, conversations.last_sequence INTO kind, last_sequence
  FROM conversations
  WHERE id = target_id
  FOR NO KEY UPDATE;

  participant_ids := ARRAY(SELECT user_id FROM participants WHERE conversation_id = target_id);
END
$$;

-- A row counts only until expires_at, so a crashed instance leaves nobody connected or viewing.
CREATE UNLOGGED TABLE socket_connections (
  id uuid PRIMARY KEY,
  -- No foreign key, so that an account's deletion cannot delay or fail a batch of other users' connections.
  user_id bigint NOT NULL,
  viewing_conversation_id bigint,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON socket_connections (user_id);
