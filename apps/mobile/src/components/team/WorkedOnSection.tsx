import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContributionPages } from '../../hooks/useContributors';
import { getErrorMessage } from '../../lib/errors';
import { getVisibleData } from '../../lib/queryData';
import { spacing } from '../../theme';
import { ActionButton } from '../ActionButton';
import { ErrorNotice } from '../ErrorNotice';
import { SectionTitle } from '../SectionTitle';
import { ContributionItem } from './ContributionItem';

type Props = { userId: string };

/** The confirmed contributions of a member, without outer margins. Empty when there are none. */
export function WorkedOnSection({ userId }: Props): ReactElement | null {
  const query = useContributionPages(userId);
  const contributions = getVisibleData(query)?.pages.flatMap((page) => page.items) ?? [];

  if (contributions.length === 0) return null;
  return (
    <View>
      <SectionTitle title="Worked on" />
      <View style={styles.list}>
        {contributions.map((contribution) => (
          <ContributionItem key={contribution.id} contribution={contribution} />
        ))}
        <ErrorNotice message={query.isFetchNextPageError ? getErrorMessage(query.error) : null} />
        {query.hasNextPage && (
          <ActionButton
            label="Show more"
            accessibilityLabel="Show more team projects"
            variant="text"
            isBusy={query.isFetchingNextPage}
            onPress={query.fetchNextPage}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm } });
