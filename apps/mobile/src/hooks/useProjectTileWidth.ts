import { useWindowDimensions } from 'react-native';
import { spacing } from '../theme';

/** The width of a cell in the two-column portfolio grid, in dp. */
export function useProjectTileWidth(): number {
  return (useWindowDimensions().width - 2 * spacing.lg - spacing.md) / 2;
}
