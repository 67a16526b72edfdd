-- The relationships that decide who can view a profile.
CREATE TABLE follows (
  follower_id bigint NOT NULL REFERENCES profiles ON DELETE CASCADE,
  followee_id bigint NOT NULL REFERENCES profiles ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (follower_id, followee_id),
  CHECK (follower_id <> followee_id)
);
CREATE INDEX ON follows (followee_id, follower_id);

-- Counting a popular user's follows on each view would take longer with every follower.
-- A user who has never been followed has no row.
CREATE TABLE follower_counts (
  user_id bigint PRIMARY KEY REFERENCES profiles ON DELETE CASCADE,
  follower_count integer NOT NULL CHECK (follower_count >= 0)
);

-- Triggers also count the follows that a cascade deletes. Updating in id order prevents deadlocks.
CREATE FUNCTION update_follower_counts() RETURNS trigger
LANGUAGE plpgsql AS $$
DECLARE
  target_id bigint;
BEGIN
  FOR target_id IN SELECT followee_id FROM changed_follows ORDER BY followee_id LOOP
    IF TG_OP = 'INSERT' THEN
      INSERT INTO follower_counts (user_id, follower_count)
      VALUES (target_id, 1)
      ON CONFLICT (user_id) DO UPDATE SET follower_count = follower_counts.follower_count + 1;
    ELSE
      UPDATE follower_counts SET follower_count = follower_count - 1 WHERE user_id = target_id;
    END IF;
  END LOOP;
  RETURN NULL;
END;
$$;

CREATE TRIGGER count_inserted_follows AFTER INSERT ON follows
REFERENCING NEW TABLE AS changed_follows
FOR EACH STATEMENT EXECUTE FUNCTION update_follower_counts();

CREATE TRIGGER count_deleted_follows AFTER DELETE ON follows
REFERENCING OLD TABLE AS changed_follows
FOR EACH STATEMENT EXECUTE FUNCTION update_follower_counts();

CREATE TABLE blocks (
  blocker_id bigint NOT NULL REFERENCES profiles ON DELETE CASCADE,
  blocked_id bigint NOT NULL REFERENCES profiles ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX ON blocks (blocked_id, blocker_id);

CREATE TABLE chapters (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  client_id uuid,
  name text NOT NULL,
  description text NOT NULL DEFAULT '',
  created_by bigint REFERENCES profiles ON DELETE SET NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (created_by, client_id)
);

CREATE TABLE chapter_members (
  chapter_id bigint NOT NULL REFERENCES chapters ON DELETE CASCADE,
  user_id bigint NOT NULL REFERENCES profiles ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('admin', 'member')),
  state text NOT NULL CHECK (state IN ('invited', 'active')),
  -- The time of the invitation, replaced by the time of its acceptance.
  joined_at timestamptz NOT NULL,
  PRIMARY KEY (chapter_id, user_id)
);
CREATE INDEX ON chapter_members (user_id, state, chapter_id);
