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
CREATE INDEX ON posts (author_id);
CREATE INDEX ON posts (project_id) WHERE project_id IS NOT NULL;
-- The feed finds the ids of a page in these three indexes, without reading the table.
CREATE INDEX ON posts (id) INCLUDE (author_id) WHERE chapter_id IS NULL;
CREATE INDEX ON posts (author_id, id) WHERE chapter_id IS NULL;
CREATE INDEX ON posts (chapter_id, id) INCLUDE (author_id) WHERE chapter_id IS NOT NULL;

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

-- A trigger also counts the likes that a cascade deletes.
CREATE FUNCTION update_like_count() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'INSERT' THEN
    UPDATE posts SET like_count = like_count + 1 WHERE id = NEW.post_id;
  ELSE
    UPDATE posts SET like_count = like_count - 1 WHERE id = OLD.post_id;
  END IF;
  RETURN NULL;
END;
$$;

CREATE TRIGGER update_like_count AFTER INSERT OR DELETE ON likes
FOR EACH ROW EXECUTE FUNCTION update_like_count();
