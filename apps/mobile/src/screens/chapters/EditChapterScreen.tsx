import type { ReactElement } from 'react';
import { ChapterEditor } from '../../components/chapters/ChapterEditor';
import { QueryStatusScreen } from '../../components/QueryStatusScreen';
import { useChapter } from '../../hooks/useChapters';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import type { ScreenProps } from '../../types/navigation';

export function EditChapterScreen({ route }: ScreenProps<'EditChapter'>): ReactElement {
  const closeScreen = useCloseScreen();
  const chapterQuery = useChapter(route.params.chapterId);

  if (chapterQuery.data) return <ChapterEditor chapter={chapterQuery.data} onSaved={closeScreen} />;
  return <QueryStatusScreen title="Edit Chapter" query={chapterQuery} />;
}
