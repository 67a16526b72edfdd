import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { defineStyles, radius, TOUCH_TARGET_SIZE } from '../../theme';
import { PressableArea } from '../PressableArea';
import { SectionTitle } from '../SectionTitle';

const ACCENTS = {
  Brick: '#B4502A',
  Blue: '#1D5AA3',
  Green: '#2F7068',
  Amber: '#F2A33A',
  Indigo: '#4B4E9B',
  Wine: '#8A2F4A',
  Slate: '#3A424D',
};

type Props = { value: string; onChange(accentHex: string): void };

export function AccentPicker({ value, onChange }: Props): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <View>
      <SectionTitle title="Accent colour" />
      <View role="radiogroup" aria-label="Accent colour" style={styles.row}>
        {Object.entries(ACCENTS).map(([name, accentHex]) => {
          const isSelected = accentHex === value.toUpperCase();
          return (
            <PressableArea
              key={name}
              role="radio"
              aria-label={name}
              aria-checked={isSelected}
              onPress={() => onChange(accentHex)}
              style={[styles.ring, isSelected && styles.selectedRing]}
            >
              <View style={[styles.swatch, { backgroundColor: accentHex }]} />
            </PressableArea>
          );
        })}
      </View>
    </View>
  );
}

const buildStyles = defineStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 2 },
  ring: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    padding: 3,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.pill,
  },
  selectedRing: { borderColor: colors.text },
  swatch: { flex: 1, borderRadius: radius.pill },
}));
