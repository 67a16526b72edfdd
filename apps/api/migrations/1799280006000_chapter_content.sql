-- The order of a member list: admins, other active members, invitees.
CREATE INDEX ON chapter_members (chapter_id, state, role, user_id);

-- One row for each revision of a file.
CREATE TABLE chapter_files (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  chapter_id bigint NOT NULL REFERENCES chapters ON DELETE CASCADE,
  uploader_id bigint REFERENCES profiles ON DELETE SET NULL,
  client_id uuid,
  name text NOT NULL,
  storage_key uuid NOT NULL REFERENCES media,
  revision integer NOT NULL DEFAULT 1,
  -- Both are NULL in the first revision. UNIQUE keeps the history from branching.
  first_revision_id bigint REFERENCES chapter_files ON DELETE CASCADE,
  previous_revision_id bigint UNIQUE REFERENCES chapter_files ON DELETE CASCADE,
  is_superseded boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  UNIQUE (chapter_id, client_id)
);
CREATE INDEX ON chapter_files (chapter_id, id) WHERE NOT is_superseded;
CREATE INDEX ON chapter_files (first_revision_id);
CREATE INDEX ON chapter_files (uploader_id);
CREATE INDEX ON chapter_files (storage_key);

CREATE TABLE events (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  chapter_id bigint NOT NULL REFERENCES chapters ON DELETE CASCADE,
  client_id uuid,
  title text NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  location text NOT NULL DEFAULT '',
  notes text NOT NULL DEFAULT '',
  -- The iCalendar SEQUENCE, by which a calendar recognizes a newer copy of the event.
  edit_count integer NOT NULL DEFAULT 0,
  UNIQUE (chapter_id, client_id),
  CHECK (ends_at > starts_at)
);
CREATE INDEX ON events (chapter_id, ends_at);
CREATE INDEX ON events (chapter_id, starts_at, id);

CREATE TABLE rsvps (
  event_id bigint NOT NULL REFERENCES events ON DELETE CASCADE,
  user_id bigint NOT NULL REFERENCES profiles ON DELETE CASCADE,
  answer text NOT NULL CHECK (answer IN ('going', 'maybe', 'no')),
  PRIMARY KEY (event_id, user_id)
);
CREATE INDEX ON rsvps (event_id, answer, user_id);
CREATE INDEX ON rsvps (user_id);
