import type { UserSummary } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { PressableArea } from '../PressableArea';
import { SelectionMark } from '../SelectionMark';
import { UserAvatar } from '../UserAvatar';

type Props = {
  recipient: Pick<UserSummary, 'displayName' | 'avatarUrl'>;
  detail: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onToggle(): void;
};

/** A person or a conversation as a checkbox. */
export function RecipientOption({ recipient, detail, isSelected, isDisabled, onToggle }: Props): ReactElement {
  return (
    <PressableArea
      role="checkbox"
      aria-label={recipient.displayName}
      aria-checked={isSelected}
      accessibilityHint={detail}
      disabled={isDisabled}
      onPress={onToggle}
      style={styles.option}
    >
      <UserAvatar user={recipient} />
      <View style={styles.text}>
        <AppText weight="semibold" numberOfLines={1}>
          {recipient.displayName}
        </AppText>
        <AppText size="small" color="secondaryText" numberOfLines={1}>
          {detail}
        </AppText>
      </View>
      <SelectionMark isSelected={isSelected} />
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  text: { flex: 1, marginHorizontal: spacing.md },
});
