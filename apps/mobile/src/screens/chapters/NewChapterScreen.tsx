import type { ReactElement } from 'react';
import { ChapterEditor } from '../../components/chapters/ChapterEditor';
import type { ScreenProps } from '../../types/navigation';

export function NewChapterScreen({ navigation }: ScreenProps<'NewChapter'>): ReactElement {
  function openChapter(chapterId: string): void {
    if (navigation.isFocused()) navigation.replace('Chapter', { chapterId, tab: 'members' });
  }

  return <ChapterEditor onSaved={openChapter} />;
}
