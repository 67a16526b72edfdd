import type { ReactElement } from 'react';
import { buildPostExcerpt } from '../../lib/postExcerpt';
import { AppText } from '../AppText';
import { LinkedText } from '../LinkedText';

type Props = { text: string };

export function PostExcerpt({ text }: Props): ReactElement {
  const excerpt = buildPostExcerpt(text);
  if (excerpt === text) return <LinkedText text={text} />;

  // A truncated text has no links, because its last URL may be incomplete.
  return (
    <AppText>
      {excerpt}
      <AppText weight="medium" color="link">
        … Read more
      </AppText>
    </AppText>
  );
}
