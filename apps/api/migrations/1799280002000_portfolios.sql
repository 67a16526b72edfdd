-- Current and former handles. A row is kept after retirement so that no other user can take it.
CREATE TABLE handles (
  handle text PRIMARY KEY CHECK (handle ~ '^[a-z0-9_]{3,30}$'),
  user_id bigint NOT NULL REFERENCES users ON DELETE CASCADE
);
CREATE INDEX ON handles (user_id);

CREATE TABLE handle_changes (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  former_handle text NOT NULL REFERENCES handles ON DELETE CASCADE,
  changed_at timestamptz NOT NULL
);
CREATE INDEX ON handle_changes (former_handle);

CREATE TABLE profiles (
  user_id bigint PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  handle text NOT NULL UNIQUE REFERENCES handles DEFERRABLE INITIALLY DEFERRED,
  display_name text NOT NULL,
  profession text NOT NULL CHECK (profession IN ('architect', 'engineer', 'contractor', 'other')),
  headline text NOT NULL DEFAULT '',
  location text NOT NULL DEFAULT '',
  avatar_key uuid REFERENCES media,
  credentials jsonb NOT NULL DEFAULT '[]',
  is_public boolean NOT NULL DEFAULT true
);
CREATE INDEX ON profiles (avatar_key) WHERE avatar_key IS NOT NULL;

CREATE TABLE cards (
  user_id bigint PRIMARY KEY REFERENCES profiles ON DELETE CASCADE,
  template smallint NOT NULL CHECK (template BETWEEN 1 AND 4),
  accent_hex text NOT NULL CHECK (accent_hex ~* '^#[0-9a-f]{6}$'),
  shown_fields text[] NOT NULL,
  phone text,
  email text,
  website text,
  logo_key uuid REFERENCES media
);
CREATE INDEX ON cards (logo_key) WHERE logo_key IS NOT NULL;

CREATE TABLE projects (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  owner_id bigint NOT NULL REFERENCES profiles ON DELETE CASCADE,
  client_id uuid,
  title text NOT NULL,
  role text NOT NULL,
  type text NOT NULL,
  location text NOT NULL,
  year smallint,
  description text NOT NULL,
  position integer NOT NULL CHECK (position >= 0),
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  UNIQUE (client_id, owner_id),
  -- Checked at the end of a statement, so one UPDATE can permute the positions.
  UNIQUE (owner_id, position) DEFERRABLE
);

CREATE TABLE project_photos (
  project_id bigint NOT NULL REFERENCES projects ON DELETE CASCADE,
  position smallint NOT NULL,
  media_key uuid NOT NULL REFERENCES media,
  PRIMARY KEY (project_id, position) INCLUDE (media_key)
);
CREATE INDEX ON project_photos (media_key);
