import { formatMessagePreview, type QuotedMessage } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { useSession } from '../../state/SessionContext';
import { defineStyles, radius, spacing } from '../../theme';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';

type Props = { quote: QuotedMessage; style: StyleProp<ViewStyle> };

export function MessageQuote({ quote, style }: Props): ReactElement {
  const styles = useStyles(buildStyles);
  const senderName = quote.senderId === useSession().userId ? 'You' : quote.senderName;
  const preview = formatMessagePreview(quote);

  return (
    <View accessible role="note" aria-label={`Reply to ${senderName}: ${preview}`} style={[styles.quote, style]}>
      <AppText size="caption" weight="semibold" color="link" numberOfLines={1}>
        <AppIcon name="arrow-undo" size={12} color="link" /> {senderName}
      </AppText>
      <AppText size="small" color="secondaryText" numberOfLines={2}>
        {preview}
      </AppText>
    </View>
  );
}

const buildStyles = defineStyles(({ colors }) => ({
  quote: { padding: spacing.sm, borderRadius: radius.md, backgroundColor: colors.surface },
}));
