import { formatCount, joinDetails, type Chapter } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { Panel } from '../Panel';
import { PressableArea } from '../PressableArea';
import { cardStyles } from './cardStyles';
import { ChapterBadge } from './ChapterBadge';

type Props = { chapter: Chapter };

export function ChapterCard({ chapter }: Props): ReactElement {
  const navigation = useStackNavigation();
  const details = joinDetails([formatCount(chapter.memberCount, 'member'), chapter.role === 'admin' ? 'Admin' : null]);

  return (
    <Panel style={cardStyles.card}>
      <PressableArea
        aria-label={chapter.name}
        accessibilityHint={details}
        onPress={() => navigation.navigate('Chapter', { chapterId: chapter.id })}
        style={[cardStyles.row, cardStyles.content]}
      >
        <ChapterBadge name={chapter.name} />
        <View style={cardStyles.fill}>
          <AppText weight="semibold" numberOfLines={2}>
            {chapter.name}
          </AppText>
          {chapter.description ? (
            <AppText size="small" color="secondaryText" numberOfLines={1}>
              {chapter.description}
            </AppText>
          ) : null}
          <AppText size="small" color="secondaryText">
            {details}
          </AppText>
        </View>
        <AppIcon name="chevron-forward" size={18} color="secondaryText" />
      </PressableArea>
    </Panel>
  );
}
