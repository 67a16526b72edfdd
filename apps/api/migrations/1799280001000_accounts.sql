CREATE TABLE users (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  email text NOT NULL UNIQUE,
  auth_subject text GENERATED ALWAYS AS ('email:' || email) STORED,
  created_at timestamptz NOT NULL,
  last_active_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id bigint NOT NULL REFERENCES users ON DELETE CASCADE,
  token_hash bytea NOT NULL UNIQUE,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE sign_in_attempts (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  email text NOT NULL,
  ip_address text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('codeRequest', 'wrongCode')),
  -- Set on a code request until a sign-in invalidates the code.
  code_hash bytea,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON sign_in_attempts (email, created_at);

CREATE TABLE media (
  key uuid PRIMARY KEY,
  uploader_id bigint REFERENCES users ON DELETE SET NULL,
  kind text NOT NULL CHECK (kind IN ('photo', 'video', 'file')),
  content_type text NOT NULL,
  size_bytes integer NOT NULL,
  name text,
  width integer,
  height integer,
  duration_seconds real,
  -- Maps the width of each resized copy of a photo to its size in bytes.
  variant_sizes jsonb NOT NULL DEFAULT '{}',
  created_at timestamptz NOT NULL
);
CREATE INDEX ON media (uploader_id);

-- Formats a time inside a JSON value like JavaScript's toISOString, whatever the session's time zone.
CREATE FUNCTION format_timestamp(value timestamptz) RETURNS text
LANGUAGE sql STABLE PARALLEL SAFE
RETURN to_char(value AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');
