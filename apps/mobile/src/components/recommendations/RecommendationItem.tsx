import { joinDetails, RELATIONSHIP_LABELS, type Recommendation, type UserSummary } from '@tiebeam/contracts';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRecommendationMenu } from '../../hooks/useRecommendationMenu';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useOverlay } from '../../state/OverlayContext';
import { spacing } from '../../theme';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { PersonItem } from '../PersonItem';
import { RecommendSheet } from './RecommendSheet';

type Props = { recommendation: Recommendation; subject: UserSummary };

export function RecommendationItem({ recommendation, subject }: Props): ReactElement {
  const { author, text, relationship, hidden, createdAt } = recommendation;
  const navigation = useStackNavigation();
  const { showMenu } = useOverlay();
  const [isEditing, setIsEditing] = useState(false);
  const menuItems = useRecommendationMenu(recommendation, () => setIsEditing(true));

  return (
    <View>
      <PersonItem
        user={author}
        details={[joinDetails([RELATIONSHIP_LABELS[relationship], dayjs(createdAt).format('MMM YYYY')])]}
        accessory={
          <IconButton
            icon="ellipsis-horizontal"
            label={`Options for the recommendation by ${author.displayName}`}
            color="secondaryText"
            onPress={() => showMenu({ items: menuItems })}
          />
        }
        onPress={() => navigation.navigate('Profile', { userId: author.userId })}
      />
      <View style={styles.body}>
        <AppText selectable color={hidden ? 'secondaryText' : 'text'}>
          {text}
        </AppText>
        {hidden && (
          <View style={styles.hiddenNotice}>
            <AppIcon name="eye-off-outline" size={16} color="secondaryText" />
            <AppText size="caption" weight="medium" color="secondaryText" style={styles.hiddenText}>
              Hidden from other people
            </AppText>
          </View>
        )}
      </View>
      {isEditing && (
        <RecommendSheet subject={subject} recommendation={recommendation} onClose={() => setIsEditing(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  hiddenNotice: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  hiddenText: { flex: 1 },
});
