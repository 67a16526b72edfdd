import type { UserSummary } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAuthoredRecommendation, useRecommendationPages } from '../../hooks/useRecommendations';
import { getVisibleData } from '../../lib/queryData';
import { useSession } from '../../state/SessionContext';
import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { Panel } from '../Panel';
import { QueryStatusView } from '../QueryStatusView';
import { SectionTitle } from '../SectionTitle';
import { RecommendationItem } from './RecommendationItem';

type Props = { subject: UserSummary };

function RecommendationList({ subject }: Props): ReactElement {
  const { userId } = useSession();
  const pagesQuery = useRecommendationPages(subject.userId);
  const { data: authoredRecommendation } = useAuthoredRecommendation(subject.userId);
  const pages = getVisibleData(pagesQuery)?.pages;
  if (!pages) return <QueryStatusView query={pagesQuery} />;

  // The user's own comes first, so that they can edit or delete it even when it is hidden or on a later page.
  const otherRecommendations = pages
    .flatMap((page) => page.items)
    .filter(({ id }) => id !== authoredRecommendation?.id);
  const recommendations = authoredRecommendation
    ? [authoredRecommendation, ...otherRecommendations]
    : otherRecommendations;

  if (recommendations.length === 0) {
    return (
      <AppText size="small" color="secondaryText">
        {subject.userId === userId
          ? 'None yet. Ask a client or colleague to tap Recommend on your profile.'
          : 'None yet. If you have worked together, tap Recommend to write the first.'}
      </AppText>
    );
  }
  return (
    <>
      <Panel>
        {recommendations.map((recommendation) => (
          <RecommendationItem key={recommendation.id} recommendation={recommendation} subject={subject} />
        ))}
      </Panel>
      {pagesQuery.hasNextPage && (
        <ActionButton
          label={pagesQuery.isFetchNextPageError ? 'Could not load more. Try again' : 'Show more recommendations'}
          variant="text"
          isBusy={pagesQuery.isFetchingNextPage}
          onPress={pagesQuery.fetchNextPage}
        />
      )}
    </>
  );
}

export function RecommendationSection({ subject }: Props): ReactElement {
  return (
    <View>
      <SectionTitle title="Recommendations" />
      <RecommendationList subject={subject} />
    </View>
  );
}
