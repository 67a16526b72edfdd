import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../hooks/useStyles';
import { defineStyles, radius, spacing, TOUCH_TARGET_SIZE } from '../theme';
import type { ChoiceProps } from '../types/choices';
import { AppText } from './AppText';
import { PressableArea } from './PressableArea';

export function PillGroup<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableArea
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <AppText size="small" weight="medium" color={isSelected ? 'onPrimary' : 'secondaryText'} isCentered>
                {option.label}
              </AppText>
            </View>
          </PressableArea>
        );
      })}
    </View>
  );
}

const buildStyles = defineStyles(({ colors }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  target: { minWidth: TOUCH_TARGET_SIZE, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.mutedSurface,
  },
  selectedPill: { backgroundColor: colors.primary },
}));
