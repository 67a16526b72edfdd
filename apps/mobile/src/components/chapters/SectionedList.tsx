import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { PagedList } from '../PagedList';
import { SectionTitle } from '../SectionTitle';

type Props<Item> = Omit<ComponentProps<typeof PagedList<Item>>, 'renderItem'> & {
  getSectionTitle(item: Item): string;
  renderRow(item: Item): ReactElement;
};

/** A PagedList with a title above each run of items that share one. */
export function SectionedList<Item>({ getSectionTitle, renderRow, ...listProps }: Props<Item>): ReactElement {
  const titles = listProps.query.data?.pages.flatMap((page) => page.items.map(getSectionTitle)) ?? [];
  return (
    <PagedList
      {...listProps}
      renderItem={({ item, index }) => (
        <>
          {titles[index] !== titles[index - 1] && <SectionTitle title={getSectionTitle(item)} style={styles.title} />}
          {renderRow(item)}
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({ title: { marginTop: spacing.lg, marginHorizontal: spacing.lg } });
