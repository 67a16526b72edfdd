CREATE TABLE recommendations (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  author_id bigint NOT NULL REFERENCES profiles ON DELETE CASCADE,
  subject_id bigint NOT NULL REFERENCES profiles ON DELETE CASCADE,
  text text NOT NULL,
  relationship text NOT NULL CHECK (relationship IN ('workedTogether', 'client', 'employer')),
  created_at timestamptz NOT NULL,
  UNIQUE (author_id, subject_id),
  CHECK (author_id <> subject_id)
);
CREATE INDEX ON recommendations (subject_id, id);

-- Keyed by the pair, so a recommendation stays hidden when its author deletes and rewrites it.
CREATE TABLE hidden_recommendations (
  author_id bigint NOT NULL REFERENCES profiles ON DELETE CASCADE,
  subject_id bigint NOT NULL REFERENCES profiles ON DELETE CASCADE,
  PRIMARY KEY (subject_id, author_id)
);
CREATE INDEX ON hidden_recommendations (author_id);
