import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { truncateCharacters } from '@/domain/script-text/characters';
import { normalizeDisplayText } from '@/domain/script-text/normalize-text';
import { useScript } from '@/store/scripts';
import { AppText } from '@/ui/app-text';
import { Icon } from '@/ui/icon';
import { colors, radii, shadows, spacing, TOUCH_TARGET_SIZE } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { ShowScriptButton } from './show-script-button';
import { getDirectionStyle } from '../direction-styles';
import { ScriptLength } from '../script-length';

/** More than fills two lines of the widest card. */
const PREVIEW_CHARACTER_COUNT = 320;
const CARD_DRAG_DELAY_MS = 300;
/** Just long enough for a swipe that starts on the handle to activate first. */
const HANDLE_DRAG_DELAY_MS = 80;

interface ScriptCardProps {
  scriptId: string;
  isFirst: boolean;
  isLast: boolean;
  isDragging: boolean;
  /** A tap on a swiped card only closes it. */
  isSwiped: boolean;
  onEdit: () => void;
  onShow: () => void;
  onDragStart: () => void;
  onMove: (indexChange: number) => void;
  onDelete: () => void;
}

function createPreview(body: string): string {
  const prefix = truncateCharacters(body.trimStart(), PREVIEW_CHARACTER_COUNT);
  return normalizeDisplayText(prefix).replace(/\n/g, ' ');
}

export function ScriptCard({
  scriptId,
  isFirst,
  isLast,
  isDragging,
  isSwiped,
  onEdit,
  onShow,
  onDragStart,
  onMove,
  onDelete,
}: ScriptCardProps): ReactElement | null {
  const script = useScript(scriptId);
  if (!script) return null;

  const { title, body, lastSpeedWpm } = script;
  const preview = createPreview(body) || 'No text yet. Tap to write.';
  const actions = [
    { name: 'moveUp', label: 'Move up', isAvailable: !isFirst, run: () => onMove(-1) },
    { name: 'moveDown', label: 'Move down', isAvailable: !isLast, run: () => onMove(1) },
    { name: 'delete', label: 'Delete', isAvailable: true, run: onDelete },
  ].filter(({ isAvailable }) => isAvailable);

  return (
    <View style={[styles.card, isDragging && styles.draggedCard]}>
      <Touchable
        aria-label={`Edit ${title}`}
        accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find(({ name }) => name === nativeEvent.actionName)?.run()
        }
        delayLongPress={CARD_DRAG_DELAY_MS}
        onPress={isSwiped ? undefined : onEdit}
        onLongPress={onDragStart}
        style={styles.content}
      >
        <AppText variant="heading" numberOfLines={2} style={getDirectionStyle(title)}>
          {title}
        </AppText>
        <AppText
          variant="callout"
          color="textSecondary"
          numberOfLines={2}
          style={[styles.preview, getDirectionStyle(preview)]}
        >
          {preview}
        </AppText>
        <View style={styles.footer}>
          <ScriptLength body={body} speedWpm={lastSpeedWpm} variant="monoSmall" />
        </View>
      </Touchable>
      <Pressable
        aria-hidden
        testID="drag-handle"
        delayLongPress={HANDLE_DRAG_DELAY_MS}
        onLongPress={onDragStart}
        style={styles.handle}
      >
        <Icon icon={GripVertical} color={isDragging ? 'accent' : 'textDisabled'} />
      </Pressable>
      {body !== '' && (
        <ShowScriptButton
          script={script}
          onPress={isSwiped ? undefined : onShow}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, backgroundColor: colors.surface },
  draggedCard: { backgroundColor: colors.outline, boxShadow: shadows.draggedCard },
  content: { paddingTop: spacing.lg, paddingLeft: spacing.lg, paddingRight: TOUCH_TARGET_SIZE },
  preview: { marginTop: spacing.xs },
  footer: { maxWidth: '70%', minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  handle: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: TOUCH_TARGET_SIZE,
    width: TOUCH_TARGET_SIZE,
    paddingTop: spacing.lg,
    alignItems: 'center',
    justifyContent: 'center',
  },
  button: { position: 'absolute', right: 0, bottom: 0 },
});
