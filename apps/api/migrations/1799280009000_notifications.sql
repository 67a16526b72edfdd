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
