import type { ReactElement } from 'react';
import { TabScreenLayout } from '../../components/TabScreenLayout';

export function ChapterListScreen(): ReactElement {
  return <TabScreenLayout title="Chapters">{null}</TabScreenLayout>; // STUB(chapters)
}
