import { formatDisplayUrl, type CardContent } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { CardText } from './CardText';

type Props = { card: CardContent; color: string; style: StyleProp<ViewStyle> };

export function ContactLines({ card, color, style }: Props): ReactElement {
  return (
    <View style={style}>
      <CardText text={card.phone} color={color} />
      <CardText text={card.email} color={color} />
      <CardText text={card.website && formatDisplayUrl(card.website)} color={color} />
    </View>
  );
}
