import { joinDetails } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { View, type StyleProp, type TextStyle } from 'react-native';
import { CardText } from './CardText';
import type { TemplateProps } from './templateProps';

type Props = Omit<TemplateProps, 'logo'> & { nameStyle?: StyleProp<TextStyle>; textAlign?: TextStyle['textAlign'] };

export function IdentityLines({ card, colors, nameStyle, textAlign }: Props): ReactElement {
  return (
    <View>
      <CardText text={card.name} color={colors.text} variant="name" style={[nameStyle, { textAlign }]} />
      <CardText text={card.headline} color={colors.text} style={{ textAlign }} />
      <CardText
        text={joinDetails(card.credentials ?? [])}
        color={colors.accentText}
        variant="credentials"
        style={{ textAlign }}
      />
    </View>
  );
}
