import * as Haptics from 'expo-haptics';
import { useEffect, useState } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useAnimatedStyle, useSharedValue, withSpring, withTiming, type AnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import {
  computeCloseTargetPosition,
  computeRestingPosition,
  isOverCloseTarget,
  type Position,
  type VisibleArea,
} from '../lib/chat/chatHeadLayout';

const PRESSED_SCALE = 0.92;
const ACTIVE_TARGET_SCALE = 1.4;

type ChatHeadDrag = {
  panGesture: PanGesture;
  bubbleStyle: AnimatedStyle<ViewStyle>;
  closeTargetStyle: AnimatedStyle<ViewStyle>;
  switchEdge(): void;
};

function useVisibleArea(): VisibleArea {
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  return { width, top: insets.top, bottom: height - Math.max(insets.bottom, keyboardHeight) };
}

/** The bubble follows the finger, then snaps to the nearer edge. A drop on the close target calls `onClose`. */
export function useChatHeadDrag(onClose: () => void): ChatHeadDrag {
  const visibleArea = useVisibleArea();
  const [dropPosition, setDropPosition] = useState<Position>({ x: visibleArea.width, y: visibleArea.bottom / 2 });
  const restingPosition = computeRestingPosition(dropPosition, visibleArea);
  const targetPosition = computeCloseTargetPosition(visibleArea);
  const x = useSharedValue(restingPosition.x);
  const y = useSharedValue(restingPosition.y);
  const isPressed = useSharedValue(false);
  const isDragging = useSharedValue(false);

  // `dropPosition` is a dependency because a drop must also return to an unchanged resting position.
  useEffect(() => {
    x.set(withSpring(restingPosition.x));
    y.set(withSpring(restingPosition.y));
  }, [x, y, restingPosition.x, restingPosition.y, dropPosition]);

  function handleDrop(position: Position): void {
    if (!isOverCloseTarget(position, targetPosition)) {
      setDropPosition(position);
      return;
    }
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
    onClose();
  }

  const panGesture = Gesture.Pan()
    .onBegin(() => isPressed.set(true))
    .onStart(() => isDragging.set(true))
    .onChange(({ changeX, changeY }) => {
      x.set(x.get() + changeX);
      y.set(y.get() + changeY);
    })
    .onEnd(() => {
      isDragging.set(false);
      scheduleOnRN(handleDrop, { x: x.get(), y: y.get() });
    })
    .onFinalize(() => isPressed.set(false));

  const bubbleStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: isPressed.get() ? PRESSED_SCALE : 1 }],
  }));
  const closeTargetStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isDragging.get() ? 1 : 0),
    transform: [
      { translateX: targetPosition.x },
      { translateY: targetPosition.y },
      { scale: withTiming(isOverCloseTarget({ x: x.get(), y: y.get() }, targetPosition) ? ACTIVE_TARGET_SCALE : 1) },
    ],
  }));

  function switchEdge(): void {
    setDropPosition({ x: visibleArea.width - restingPosition.x, y: restingPosition.y });
  }

  return { panGesture, bubbleStyle, closeTargetStyle, switchEdge };
}
