CREATE TABLE posts (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  author_id bigint NOT NULL REFERENCES profiles ON DELETE CASCADE,
  client_id uuid,
  text text NOT NULL DEFAULT '',
  project_id bigint REFERENCES projects ON DELETE SET NULL,
  -- Stays true after the linked project is deleted.
  has_project boolean NOT NULL DEFAULT false,
  chapter_id bigint REFERENCES chapters ON DELETE CASCADE,
  like_count integer NOT NULL DEFAULT 0 CHECK (like_count >= 0),
  created_at timestamptz NOT NULL,
  UNIQUE (client_id, author_id)
);
CREATE INDEX ON posts (author_id, id);
CREATE INDEX ON posts (chapter_id, id) WHERE chapter_id IS NOT NULL;
CREATE INDEX ON posts (project_id) WHERE project_id IS NOT NULL;

CREATE TABLE post_photos (
  post_id bigint NOT NULL REFERENCES posts ON DELETE CASCADE,
  position smallint NOT NULL,
  media_key uuid NOT NULL REFERENCES media,
  PRIMARY KEY (post_id, position) INCLUDE (media_key)
);
CREATE INDEX ON post_photos (media_key);

CREATE TABLE likes (
  post_id bigint NOT NULL REFERENCES posts ON DELETE CASCADE,
  user_id bigint NOT NULL REFERENCES profiles ON DELETE CASCADE,
  PRIMARY KEY (post_id, user_id)
);
CREATE INDEX ON likes (user_id);
