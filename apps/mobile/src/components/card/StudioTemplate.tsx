import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fontFamilies, spacing } from '../../theme';
import { ContactLines } from './ContactLines';
import { IdentityLines } from './IdentityLines';
import type { TemplateProps } from './templateProps';

export function StudioTemplate({ card, colors, logo }: TemplateProps): ReactElement {
  return (
    <View style={styles.content}>
      {logo}
      <IdentityLines card={card} colors={colors} nameStyle={styles.name} textAlign="center" />
      <View style={[styles.rule, { backgroundColor: colors.accent }]} />
      <ContactLines card={card} color={colors.text} style={styles.contacts} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 10, padding: spacing.md },
  name: { fontFamily: fontFamilies.regular },
  rule: { width: 36, height: 2 },
  contacts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignSelf: 'stretch',
    columnGap: spacing.md,
  },
});
