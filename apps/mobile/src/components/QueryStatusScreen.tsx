import type { ComponentProps, ReactElement } from 'react';
import { QueryStatusView } from './QueryStatusView';
import { StackScreenLayout } from './StackScreenLayout';

type Props = ComponentProps<typeof QueryStatusView> & { title: string };

/** Replaces a screen whose query has no data to show. */
export function QueryStatusScreen({ title, query }: Props): ReactElement {
  return (
    <StackScreenLayout title={title}>
      <QueryStatusView query={query} />
    </StackScreenLayout>
  );
}
