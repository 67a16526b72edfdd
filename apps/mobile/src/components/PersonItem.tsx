import { joinDetails, type UserSummary } from '@tiebeam/contracts';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { PressableArea } from './PressableArea';
import { UserAvatar } from './UserAvatar';

type Props = {
  user: Pick<UserSummary, 'displayName' | 'avatarUrl'>;
  /** Lines under the name. Empty ones are omitted. */
  details?: string[];
  /** A control beside the pressable part, such as a Follow button. */
  accessory?: ReactNode;
  onPress(): void;
};

export function PersonItem({ user, details = [], accessory, onPress }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <PressableArea
        aria-label={user.displayName}
        accessibilityHint={joinDetails(details)}
        onPress={onPress}
        style={styles.person}
      >
        <UserAvatar user={user} />
        <View style={styles.text}>
          <AppText weight="semibold" numberOfLines={1}>
            {user.displayName}
          </AppText>
          {details.filter(Boolean).map((detail, index) => (
            <AppText key={index} size="small" color="secondaryText" numberOfLines={1}>
              {detail}
            </AppText>
          ))}
        </View>
      </PressableArea>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
  person: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
});
