import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../../theme';
import type { IconName } from '../../types/icons';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { Panel } from '../Panel';

type Props = { title: string; effects: readonly string[]; icon: IconName; iconColor: ColorName };

export function DeletionEffectList({ title, effects, icon, iconColor }: Props): ReactElement {
  return (
    <Panel title={title}>
      <View style={styles.list}>
        {effects.map((effect) => (
          <View key={effect} style={styles.row}>
            <AppIcon name={icon} size={20} color={iconColor} />
            <AppText size="small" style={styles.text}>
              {effect}
            </AppText>
          </View>
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, padding: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
