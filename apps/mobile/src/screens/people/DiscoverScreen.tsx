import type { ReactElement } from 'react';
import { TabScreenLayout } from '../../components/TabScreenLayout';

export function DiscoverScreen(): ReactElement {
  return <TabScreenLayout title="Discover">{null}</TabScreenLayout>; // STUB(people)
}
