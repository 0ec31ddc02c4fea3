import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { createStylesHook } from '../theme/createStylesHook';
import { PILL_RADIUS } from '../theme/metrics';

const CLOSE_DRAG_DISTANCE = 64;

/** The surface of a Sheet. With `onClose` it has a handle, and dragging that down closes it. */
export function SheetPanel({ label, onClose, children }) {
  const styles = useStyles();
  const dragDistance = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragDistance.get() }] }));
  const dragGesture = Gesture.Pan()
    .enabled(Boolean(onClose))
    .runOnJS(true)
    .onUpdate(event => dragDistance.set(Math.max(0, event.translationY)))
    .onEnd(event => {
      dragDistance.set(withTiming(0));
      if (event.translationY > CLOSE_DRAG_DISTANCE) {
        onClose();
      }
    });

  return (
    <Animated.View role="dialog" aria-label={label} style={[styles.panel, dragStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.dragArea}>
          {onClose && <View style={styles.handle} />}
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors, surface }) => ({
  panel: {
    ...surface,
    flexShrink: 1,
    overflow: 'hidden',
    borderBottomWidth: 0,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: colors.background,
  },
  dragArea: { height: 28, alignItems: 'center', paddingTop: 10 },
  handle: { width: 40, height: 5, borderRadius: PILL_RADIUS, backgroundColor: colors.border },
}));
