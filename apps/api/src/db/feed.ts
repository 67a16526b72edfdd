import type { Post } from '@tiebeam/contracts';
import type { PageQuery } from '../lib/pagination';
import { buildRowCount, MAX_BIGINT } from './paging';
import type { Queryable } from './pool';
import { buildPostDetailsQuery, queryPostDetails } from './postDetails';
import { buildChapterPostCondition, buildProfilePostCondition } from './postVisibility';

// In every statement here, $1 is the viewer, $2 the exclusive upper bound of post ids and $3 the row count.

const ROW_COUNT = buildRowCount('$3');

// Scanning ten index entries costs less than looking up one author.
const SCANNED_POSTS_PER_AUTHOR = 10;
// A constant bound also keeps the plan's estimated cost below the JIT threshold, whatever the table's size.
const MAX_SCANNED_POSTS = 20_000;

// The scan is skipped when the authors' share of all users predicts too few matches to fill the page.
const SCANNED_POST_COUNT = `(
  SELECT CASE WHEN post_count * author_count / (SELECT max(id) FROM users) >= $3::integer THEN post_count ELSE 0 END
  FROM (SELECT count(*) AS author_count, count(*) * ${SCANNED_POSTS_PER_AUTHOR} AS post_count FROM authors) AS scan
)`;

// Fast when the authors wrote a large share of the newest posts. IS TRUE turns the IN into a hashed
// filter, which stops at the last match; as a join it would read and sort every scanned post.
const SCAN_NEWEST_POSTS = `
  SELECT id
  FROM (
    SELECT id, author_id
    FROM (
      SELECT id, author_id FROM posts WHERE chapter_id IS NULL AND id < $2 ORDER BY id DESC LIMIT ${MAX_SCANNED_POSTS}
    ) AS newest_posts
    ORDER BY id DESC
    LIMIT ${SCANNED_POST_COUNT}
  ) AS scanned_posts
  WHERE (author_id IN (SELECT author_id FROM authors)) IS TRUE
    AND ${buildProfilePostCondition('scanned_posts.author_id', '$1')}
  ORDER BY id DESC
  LIMIT ${ROW_COUNT}`;

/** When the posts in `tableName` fill a page, no post older than the last of them can be on that page. */
function buildLowerBound(tableName: string): string {
  return `coalesce((SELECT id FROM ${tableName} ORDER BY id DESC OFFSET $3 - 1 LIMIT 1), 0)`;
}

function buildAuthorPostsQuery(authorId: string, rowCount: string, lowerBound = '0'): string {
  return `
    SELECT id
    FROM posts
    WHERE author_id = ${authorId} AND chapter_id IS NULL AND id < $2 AND id >= ${lowerBound}
    ORDER BY id DESC
    LIMIT ${rowCount}`;
}

// Costs one index lookup per author, however old their posts are. The newest $3 posts can only belong
// to the $3 visible authors whose latest posts are newest.
const LOOK_UP_POSTS_BY_AUTHOR = `
  WITH latest_posts AS (
    SELECT author_id, id
    FROM (
      SELECT author_id, latest_post.id
      FROM authors, LATERAL (${buildAuthorPostsQuery('authors.author_id', '1')}) AS latest_post
      ORDER BY id DESC
    ) AS ranked_authors
    WHERE ${buildProfilePostCondition('ranked_authors.author_id', '$1')}
    ORDER BY id DESC
    LIMIT ${ROW_COUNT}
  )
  SELECT author_posts.id
  FROM latest_posts, LATERAL (
    ${buildAuthorPostsQuery('latest_posts.author_id', ROW_COUNT, buildLowerBound('latest_posts'))}
  ) AS author_posts`;

// The lookup by author runs only when the scan does not fill the page.
const SELECT_PROFILE_POSTS = `
  WITH authors AS (
    SELECT followee_id AS author_id FROM follows WHERE follower_id = $1
    UNION ALL
    SELECT $1
  ), scan_matches AS (${SCAN_NEWEST_POSTS})
  SELECT id FROM scan_matches WHERE (SELECT count(*) FROM scan_matches) = $3
  UNION ALL
  SELECT id FROM (${LOOK_UP_POSTS_BY_AUTHOR}) AS lookup_matches WHERE (SELECT count(*) FROM scan_matches) < $3`;

function buildChapterPostsQuery(chapterId: string, lowerBound = '0'): string {
  return `
    SELECT id
    FROM posts
    WHERE chapter_id = ${chapterId} AND id < $2 AND id > ${lowerBound} AND ${buildChapterPostCondition('posts', '$1')}
    ORDER BY id DESC
    LIMIT ${ROW_COUNT}`;
}

const LIST_FEED_POSTS = buildPostDetailsQuery(`
  WITH profile_posts AS (${SELECT_PROFILE_POSTS})
  SELECT id FROM profile_posts
  UNION ALL
  SELECT id
  FROM chapter_members,
    LATERAL (${buildChapterPostsQuery('chapter_members.chapter_id', buildLowerBound('profile_posts'))}) AS chapter_posts
  WHERE user_id = $1 AND state = 'active'
  ORDER BY id DESC
  LIMIT ${ROW_COUNT}`);

export function listFeedPosts(client: Queryable, viewerId: string, page: PageQuery<string>): Promise<Post[]> {
  return queryPostDetails(client, {
    name: 'listFeedPosts',
    text: LIST_FEED_POSTS,
    values: [viewerId, page.cursor ?? MAX_BIGINT, page.limit + 1],
  });
}

const LIST_CHAPTER_POSTS = buildPostDetailsQuery(buildChapterPostsQuery('$4'));

export function listChapterPosts(
  client: Queryable,
  chapterId: string,
  viewerId: string,
  page: PageQuery<string>,
): Promise<Post[]> {
  return queryPostDetails(client, {
    name: 'listChapterPosts',
    text: LIST_CHAPTER_POSTS,
    values: [viewerId, page.cursor ?? MAX_BIGINT, page.limit + 1, chapterId],
  });
}
