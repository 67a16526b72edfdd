import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { GridPattern } from '../GridPattern';
import { ContactLines } from './ContactLines';
import { IdentityLines } from './IdentityLines';
import type { TemplateProps } from './templateProps';

export function BlueprintTemplate({ card, colors, logo }: TemplateProps): ReactElement {
  return (
    <View style={styles.content}>
      <GridPattern cellSize={16} opacity={0.1} />
      <IdentityLines card={card} colors={colors} />
      <View style={styles.footer}>
        <ContactLines card={card} color={colors.text} style={styles.contacts} />
        {logo}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.sm, padding: 20 },
  footer: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  contacts: { flex: 1 },
});
