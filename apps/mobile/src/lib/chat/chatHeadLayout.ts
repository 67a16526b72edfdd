import { spacing } from '../../theme';

export const CHAT_HEAD_SIZE = 60;
const EDGE_MARGIN = spacing.sm;
// Keeps the bubble off the header's buttons, and off the tab bar or the message input.
const BAR_CLEARANCE = 72;
const CLOSE_DISTANCE = 72;

/** The top left corner of the bubble or the close target, in dp. */
export type Position = { x: number; y: number };

/** `top` and `bottom` are the coordinates between which neither a system bar nor the keyboard covers the screen. */
export type VisibleArea = { width: number; top: number; bottom: number };

export function computeRestingPosition(dropPosition: Position, { width, top, bottom }: VisibleArea): Position {
  const isNearerLeftEdge = dropPosition.x + CHAT_HEAD_SIZE / 2 < width / 2;
  return {
    x: isNearerLeftEdge ? EDGE_MARGIN : width - CHAT_HEAD_SIZE - EDGE_MARGIN,
    y: Math.max(top + BAR_CLEARANCE, Math.min(dropPosition.y, bottom - BAR_CLEARANCE - CHAT_HEAD_SIZE)),
  };
}

export function computeCloseTargetPosition({ width, bottom }: VisibleArea): Position {
  return { x: (width - CHAT_HEAD_SIZE) / 2, y: bottom - BAR_CLEARANCE - CHAT_HEAD_SIZE };
}

export function isOverCloseTarget(position: Position, targetPosition: Position): boolean {
  'worklet';
  return Math.hypot(position.x - targetPosition.x, position.y - targetPosition.y) < CLOSE_DISTANCE;
}
