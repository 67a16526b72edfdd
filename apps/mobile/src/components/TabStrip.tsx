import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../hooks/useStyles';
import { defineStyles, TOUCH_TARGET_SIZE } from '../theme';
import type { ChoiceProps } from '../types/choices';
import { AppText } from './AppText';
import { PressableArea } from './PressableArea';

export function TabStrip<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <View role="tablist" aria-label={label} style={styles.strip}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableArea
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <AppText
              size="small"
              weight={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? 'link' : 'secondaryText'}
              maxFontSizeMultiplier={1.2}
              numberOfLines={1}
            >
              {option.label}
            </AppText>
          </PressableArea>
        );
      })}
    </View>
  );
}

const buildStyles = defineStyles(({ colors }) => ({
  strip: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.border },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selectedTab: { borderBottomColor: colors.link },
}));
