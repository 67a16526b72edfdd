import { formatDisplayUrl, joinDetails } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, spacing } from '../../theme';
import { CardText } from './CardText';
import type { TemplateProps } from './templateProps';

export function TitleBlockTemplate({ card, colors, logo }: TemplateProps): ReactElement {
  const cells = Object.entries({
    Credentials: joinDetails(card.credentials ?? []),
    Phone: card.phone,
    'E-mail': card.email,
    Web: card.website && formatDisplayUrl(card.website),
  }).filter(([, value]) => value);

  return (
    <View style={styles.frame}>
      <View style={styles.identityRow}>
        <View style={styles.identity}>
          <CardText text={card.name} color={colors.text} variant="name" />
          <CardText text={card.headline} color={colors.text} />
        </View>
        {logo}
      </View>
      <View style={styles.cells}>
        {cells.map(([label, value], index) => (
          <View key={label} style={[styles.cell, index % 2 === 1 && styles.rightCell]}>
            <CardText text={label} color={colors.accentText} variant="label" />
            <CardText text={value} color={colors.text} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, margin: 10, borderWidth: 1, borderColor: palette.ink },
  identityRow: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  identity: { flex: 1 },
  cells: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    flexGrow: 1,
    width: '50%',
    paddingLeft: spacing.md,
    paddingRight: 2,
    paddingVertical: 5,
    borderTopWidth: 1,
    borderColor: palette.ink,
  },
  rightCell: { borderLeftWidth: 1 },
});
