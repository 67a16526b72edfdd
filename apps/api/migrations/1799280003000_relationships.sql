-- The relationships that decide who can view a profile.
CREATE TABLE follows (
  follower_id bigint NOT NULL REFERENCES profiles ON DELETE CASCADE,
  followee_id bigint NOT NULL REFERENCES profiles ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (follower_id, followee_id),
  CHECK (follower_id <> followee_id)
);
CREATE INDEX ON follows (followee_id, follower_id);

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
