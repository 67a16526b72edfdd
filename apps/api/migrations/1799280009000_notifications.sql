CREATE TABLE push_tokens (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  session_id bigint NOT NULL REFERENCES sessions ON DELETE CASCADE,
  user_id bigint NOT NULL REFERENCES users ON DELETE CASCADE,
  token text NOT NULL,
  platform text NOT NULL CHECK (platform IN ('ios', 'android')),
  UNIQUE (token, platform)
);
CREATE INDEX ON push_tokens (user_id);
CREATE INDEX ON push_tokens (session_id);

-- A user without a row has push and every category on.
CREATE TABLE notification_prefs (
  user_id bigint PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  push_enabled boolean NOT NULL,
  categories jsonb NOT NULL
);

CREATE TABLE activities (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  recipient_id bigint NOT NULL REFERENCES profiles ON DELETE CASCADE,
  actor_id bigint NOT NULL REFERENCES profiles ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN (
    'follow', 'like', 'recommendation', 'chapterInvitation', 'chapterPost', 'chapterFile', 'chapterEvent',
    'contributorRequest', 'contributorConfirmation'
  )),
  post_id bigint REFERENCES posts ON DELETE CASCADE,
  recommendation_id bigint REFERENCES recommendations ON DELETE CASCADE,
  chapter_id bigint,
  file_id bigint REFERENCES chapter_files ON DELETE CASCADE,
  event_id bigint REFERENCES events ON DELETE CASCADE,
  contributor_id bigint REFERENCES contributors ON DELETE CASCADE,
  is_read boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  -- A Chapter's activities are deleted with the recipient's membership or invitation.
  FOREIGN KEY (chapter_id, recipient_id) REFERENCES chapter_members (chapter_id, user_id) ON DELETE CASCADE,
  CHECK (recipient_id <> actor_id)
);
CREATE INDEX ON activities (recipient_id, id);
CREATE INDEX ON activities (recipient_id, id) WHERE NOT is_read;
CREATE INDEX ON activities (actor_id);
CREATE INDEX ON activities (post_id) WHERE post_id IS NOT NULL;
CREATE INDEX ON activities (chapter_id, recipient_id) WHERE chapter_id IS NOT NULL;
CREATE INDEX ON activities (file_id) WHERE file_id IS NOT NULL;
CREATE INDEX ON activities (event_id) WHERE event_id IS NOT NULL;
CREATE UNIQUE INDEX ON activities (recommendation_id) WHERE recommendation_id IS NOT NULL;
CREATE UNIQUE INDEX ON activities (contributor_id, kind) WHERE contributor_id IS NOT NULL;
-- These rows outlive an unfollow or an unlike, so repeating the action notifies nobody.
CREATE UNIQUE INDEX ON activities (recipient_id, actor_id) WHERE kind = 'follow';
CREATE UNIQUE INDEX ON activities (post_id, actor_id) WHERE kind = 'like';
