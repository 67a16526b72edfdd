CREATE TABLE chapter_files (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  chapter_id bigint NOT NULL REFERENCES chapters ON DELETE CASCADE,
  uploader_id bigint REFERENCES profiles ON DELETE SET NULL,
  name text NOT NULL,
  storage_key uuid NOT NULL REFERENCES media,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON chapter_files (chapter_id, id);
CREATE INDEX ON chapter_files (uploader_id);
CREATE INDEX ON chapter_files (storage_key);

CREATE TABLE events (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  chapter_id bigint NOT NULL REFERENCES chapters ON DELETE CASCADE,
  title text NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  location text NOT NULL DEFAULT '',
  notes text NOT NULL DEFAULT '',
  CHECK (ends_at > starts_at)
);
CREATE INDEX ON events (chapter_id, starts_at, id);

CREATE TABLE rsvps (
  event_id bigint NOT NULL REFERENCES events ON DELETE CASCADE,
  user_id bigint NOT NULL REFERENCES profiles ON DELETE CASCADE,
  answer text NOT NULL CHECK (answer IN ('going', 'maybe', 'no')),
  PRIMARY KEY (event_id, user_id)
);
CREATE INDEX ON rsvps (user_id);
