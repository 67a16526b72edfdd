-- Orders a user's Blocked list.
ALTER TABLE blocks ADD COLUMN id bigint GENERATED ALWAYS AS IDENTITY;
CREATE INDEX ON blocks (blocker_id, id);

-- The flag is on the row that the visibility conditions already read, so testing it needs no further lookup.
ALTER TABLE profiles ADD COLUMN is_suspended boolean NOT NULL DEFAULT false;

CREATE TABLE reports (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  reporter_id bigint NOT NULL REFERENCES profiles ON DELETE CASCADE,
  author_id bigint REFERENCES profiles ON DELETE CASCADE,
  target_kind text NOT NULL CHECK (target_kind IN ('profile', 'post', 'project', 'recommendation', 'message')),
  target_id bigint NOT NULL,
  -- Copied when the report is made, because the author can edit or delete the target afterwards.
  target_text text NOT NULL,
  target_media_keys uuid[] NOT NULL,
  reason text NOT NULL,
  details text NOT NULL,
  created_at timestamptz NOT NULL,
  closed_at timestamptz,
  -- Only a message outlives its author's account.
  CHECK (author_id IS NOT NULL OR target_kind = 'message')
);
CREATE INDEX ON reports (reporter_id, created_at);
CREATE INDEX ON reports (author_id);
CREATE INDEX ON reports (target_kind, target_id) WHERE closed_at IS NULL;
