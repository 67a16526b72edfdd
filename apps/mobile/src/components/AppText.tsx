import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { useColors } from '../hooks/useStyles';
import { fontFamilies, textSizes, type ColorName } from '../theme';

type Props = TextProps & {
  size?: keyof typeof textSizes;
  weight?: keyof typeof fontFamilies;
  color?: ColorName;
  isCentered?: boolean;
};

export function AppText({
  size = 'body',
  weight = 'regular',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: Props): ReactElement {
  const colors = useColors();
  return (
    <Text
      {...textProps}
      style={[
        textSizes[size],
        { fontFamily: fontFamilies[weight], color: colors[color] },
        // A right-to-left name stays beside its avatar. A paragraph, which has no line limit, follows its own direction.
        textProps.numberOfLines !== undefined && { textAlign: 'left' },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
