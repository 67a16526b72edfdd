import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, Path, Pattern, Rect, Svg } from 'react-native-svg';
import { palette } from '../theme';

type Props = { cellSize: number; opacity: number };

/** Fills its parent with the grid of drafting paper. */
export function GridPattern({ cellSize, opacity }: Props): ReactElement {
  const patternId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={patternId} width={cellSize} height={cellSize} patternUnits="userSpaceOnUse">
            <Path
              d={`M${cellSize} 0H0V${cellSize}`}
              fill="none"
              stroke={palette.white}
              strokeOpacity={opacity}
              strokeWidth={2}
            />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}
