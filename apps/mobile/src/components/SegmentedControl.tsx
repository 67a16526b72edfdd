import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../hooks/useStyles';
import { defineStyles, radius, spacing, TOUCH_TARGET_SIZE } from '../theme';
import type { ChoiceProps } from '../types/choices';
import { AppText } from './AppText';
import { PressableArea } from './PressableArea';

export function SegmentedControl<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <PressableArea
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.segment, option.value === value && styles.selectedSegment]}
        >
          <AppText
            size="small"
            weight="medium"
            color={option.value === value ? 'onPrimary' : 'secondaryText'}
            isCentered
          >
            {option.label}
          </AppText>
        </PressableArea>
      ))}
    </View>
  );
}

const buildStyles = defineStyles(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: radius.md, backgroundColor: colors.mutedSurface },
  // The border insets the fill and stays part of the touch target.
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    borderWidth: spacing.xs,
    borderColor: colors.mutedSurface,
    borderRadius: radius.md,
  },
  selectedSegment: { backgroundColor: colors.primary },
}));
