import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { ContactLines } from './ContactLines';
import { IdentityLines } from './IdentityLines';
import type { TemplateProps } from './templateProps';

const GRADIENT_END_COLOR = '#111317';

export function SteelTemplate({ card, colors, logo }: TemplateProps): ReactElement {
  return (
    <LinearGradient
      colors={[colors.background, GRADIENT_END_COLOR]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.background}
    >
      <View style={[styles.stripe, { backgroundColor: colors.accent }]} />
      <View style={styles.content}>
        <View style={styles.header}>
          {logo}
          <ContactLines card={card} color={colors.text} style={styles.contacts} />
        </View>
        <IdentityLines card={card} colors={colors} nameStyle={styles.name} />
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  background: { flexGrow: 1, flexDirection: 'row' },
  stripe: { width: 10 },
  content: { flex: 1, justifyContent: 'space-between', gap: spacing.sm, padding: 20 },
  header: { flexDirection: 'row', gap: spacing.sm },
  contacts: { flex: 1, alignItems: 'flex-end' },
  name: { letterSpacing: 1.2, textTransform: 'uppercase' },
});
