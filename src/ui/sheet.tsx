import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton } from './icon-button';
import { colors, radii, spacing } from './theme';
import { useIsLandscape } from './use-is-landscape';

const SLIDE_TIMING = { duration: 320, easing: Easing.out(Easing.cubic) };
const CLOSE_DRAG_DISTANCE = 96;

interface SheetProps {
  children: ReactNode;
  onClose: () => void;
}

/** A full-height sheet for a transparent modal route. Dragging its top edge down closes it. */
export function Sheet({ children, onClose }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { height } = useSafeAreaFrame();
  const isLandscape = useIsLandscape();
  const offsetY = useSharedValue(height);
  const position = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => {
    offsetY.set(withTiming(0, SLIDE_TIMING));
  }, [offsetY]);

  const dragGesture = usePanGesture({
    activeOffsetY: spacing.md,
    onUpdate: ({ translationY }) => {
      offsetY.set(Math.max(translationY, 0));
    },
    onDeactivate: ({ translationY, canceled }) => {
      const shouldClose = !canceled && translationY > CLOSE_DRAG_DISTANCE;
      offsetY.set(withTiming(shouldClose ? height : 0, SLIDE_TIMING));
      if (shouldClose) scheduleOnRN(onClose);
    },
  });

  const safeAreaSpacing = {
    marginTop: insets.top + (isLandscape ? 0 : spacing.sm),
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
  };

  return (
    <View onAccessibilityEscape={onClose} style={styles.backdrop}>
      <Animated.View
        style={[styles.sheet, !isLandscape && styles.rounded, safeAreaSpacing, position]}
      >
        <View style={styles.content}>
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.dragArea}>
              <IconButton icon={X} label="Close" onPress={onClose} />
            </View>
          </GestureDetector>
          {children}
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, overflow: 'hidden', backgroundColor: colors.backdrop },
  sheet: { flex: 1, backgroundColor: colors.surface },
  rounded: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  content: { flex: 1 },
  dragArea: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    alignItems: 'flex-start',
    padding: spacing.lg,
  },
});
