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

-- The sort key of the follower and following lists.
ALTER TABLE follows ADD COLUMN follow_id bigint GENERATED ALWAYS AS IDENTITY;
CREATE INDEX ON follows (followee_id, follow_id);
CREATE INDEX ON follows (follower_id, follow_id);

CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- A RETURN body resolves its names at creation, so these functions work under pg_restore's empty search_path.

-- unaccent maps letters such as ø and ß. The pattern matches the combining marks of Latin, Greek and Cyrillic,
-- and the vowel marks of Hebrew and Arabic.
CREATE FUNCTION remove_diacritics(value text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN unaccent(
  'unaccent'::regdictionary,
  normalize(
    regexp_replace(
      normalize(value, NFKD),
      '[\u0300-\u036F\u0591-\u05BD\u05BF\u05C1\u05C2\u05C7\u0640\u064B-\u065F\u0670]', '', 'g'
    ),
    NFC
  )
);

-- The ICU collation lowercases every script, whatever the database's locale. translate maps the final sigma
-- to σ and punctuation between words to spaces, and deletes apostrophes and zero-width joiners.
CREATE FUNCTION normalize_search_text(value text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN translate(lower(remove_diacritics(value) COLLATE "und-x-icu"), E'ς-.,、·''\u200C\u200D', 'σ     ');

-- Returns the substrings of one and two characters.
CREATE FUNCTION list_short_ngrams(value text) RETURNS text[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN ARRAY(
  SELECT substr(value, start_index, ngram_length)
  FROM generate_series(1, length(value)) AS start_index, generate_series(1, 2) AS ngram_length
);

-- Each word follows a space, so the pattern '% term%' matches the start of any word.
ALTER TABLE profiles
  ADD COLUMN name_search_text text NOT NULL
    GENERATED ALWAYS AS (normalize_search_text(' ' || display_name || ' ' || handle)) STORED,
  ADD COLUMN search_text text NOT NULL
    GENERATED ALWAYS AS (
      normalize_search_text(' ' || display_name || ' ' || handle || ' ' || profession || ' ' || location)
    ) STORED;

-- Without fastupdate there is no pending list, which every search would have to scan.
CREATE INDEX ON profiles USING gin (name_search_text gin_trgm_ops) WITH (fastupdate = off);
CREATE INDEX ON profiles USING gin (search_text gin_trgm_ops) WITH (fastupdate = off);
-- Serves the terms that have no trigram: short ones and, under the C locale, those outside ASCII.
CREATE INDEX ON profiles USING gin (list_short_ngrams(search_text)) WITH (fastupdate = off);
CREATE INDEX ON profiles (profession, user_id);
