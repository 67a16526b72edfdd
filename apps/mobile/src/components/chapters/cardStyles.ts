import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';

/** The layout that the Chapter, file and event cards share. */
export const cardStyles = StyleSheet.create({
  card: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  content: { gap: spacing.md, padding: spacing.md },
  column: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  /** A row that ends in icon buttons, whose touch targets supply the spacing. */
  actionRow: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});
