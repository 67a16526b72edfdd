import type { ReactElement } from 'react';

type Props = { chapterId: string };

/** Fills the Posts tab of a Chapter, with its own button to compose a post. */
export function ChapterPostList(_props: Props): ReactElement | null {
  return null; // STUB(feed)
}
