import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, {
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '@/services/services-context';
import { Icon } from '@/ui/icon';
import { colors, radii, spacing } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

const OPEN_DISTANCE = 84;
const FULL_SWIPE_DISTANCE = 160;

interface DeleteActionProps {
  translationX: SharedValue<number>;
  onPress: () => void;
  onFullSwipeChange: (isFullSwipe: boolean) => void;
}

function DeleteAction({
  translationX,
  onPress,
  onFullSwipeChange,
}: DeleteActionProps): ReactElement {
  const widthStyle = useAnimatedStyle(() => ({
    width: Math.max(-translationX.get() - spacing.sm, 0),
  }));
  useAnimatedReaction(
    () => -translationX.get() > FULL_SWIPE_DISTANCE,
    (isFullSwipe, wasFullSwipe) => {
      if (isFullSwipe !== (wasFullSwipe ?? false)) scheduleOnRN(onFullSwipeChange, isFullSwipe);
    },
  );

  // Screen readers delete through the card's accessibility action.
  return (
    <Touchable aria-hidden testID="delete-script" onPress={onPress} style={styles.action}>
      <Animated.View style={[styles.fill, widthStyle]}>
        <Icon icon={Trash} size={22} />
      </Animated.View>
    </Touchable>
  );
}

interface SwipeToDeleteProps {
  isEnabled: boolean;
  onDelete: () => void;
  /** `isSwiped` is true from the start of a swipe until the row has closed again. */
  children: (isSwiped: boolean) => ReactNode;
}

/** A short swipe to the left reveals a delete button, and a long one deletes on release. */
export function SwipeToDelete({ isEnabled, onDelete, children }: SwipeToDeleteProps): ReactElement {
  const { haptics } = useServices();
  const [isSwiped, setIsSwiped] = useState(false);
  const isFullSwipeRef = useRef(false);

  function handleFullSwipeChange(isFullSwipe: boolean): void {
    isFullSwipeRef.current = isFullSwipe;
    if (isFullSwipe) haptics.playHaptic('impact');
  }

  return (
    <Swipeable
      enabled={isEnabled}
      containerStyle={styles.row}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      onSwipeableWillOpen={() => {
        if (isFullSwipeRef.current) onDelete();
      }}
      renderRightActions={(_progress, translationX) => (
        <DeleteAction
          translationX={translationX}
          onPress={onDelete}
          onFullSwipeChange={handleFullSwipeChange}
        />
      )}
    >
      {children(isSwiped)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: spacing.lg, marginVertical: spacing.xs, overflow: 'visible' },
  action: { width: OPEN_DISTANCE },
  fill: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.danger,
  },
});
