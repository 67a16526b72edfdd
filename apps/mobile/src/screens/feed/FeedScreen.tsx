import type { ReactElement } from 'react';
import { TabScreenLayout } from '../../components/TabScreenLayout';

export function FeedScreen(): ReactElement {
  return <TabScreenLayout title="Feed">{null}</TabScreenLayout>; // STUB(feed)
}
