import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList, { ScaleDecorator } from 'react-native-draggable-flatlist';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWorkflows } from '@/features/root/workflows-context';
import { useServices } from '@/services/services-context';
import { moveScript } from '@/store/scripts';
import { spacing } from '@/ui/theme';

import { ScriptCard } from './script-card';
import { SwipeToDelete } from './swipe-to-delete';

/** Lets the last card scroll clear of the Undo toast. */
const TOAST_CLEARANCE = 72;

interface ScriptListProps {
  scriptIds: string[];
  onEditScript: (scriptId: string) => void;
  onShowScript: (scriptId: string) => void;
}

export function ScriptList({
  scriptIds,
  onEditScript,
  onShowScript,
}: ScriptListProps): ReactElement {
  const { haptics } = useServices();
  const { store, scriptDeleter } = useWorkflows();
  const paddingBottom = useSafeAreaInsets().bottom + TOAST_CLEARANCE;

  return (
    <DraggableFlatList
      data={scriptIds}
      keyExtractor={(scriptId) => scriptId}
      // Leaves sideways movement to the swipe.
      activationDistance={12}
      containerStyle={styles.list}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      onDragBegin={() => haptics.playHaptic('impact')}
      onDragEnd={({ from, to }) => moveScript(store, from, to)}
      renderItem={({ item: scriptId, drag, isActive }) => {
        const index = scriptIds.indexOf(scriptId);
        const deleteScript = (): void => scriptDeleter.deleteScript(scriptId);
        return (
          <ScaleDecorator activeScale={1.02}>
            <SwipeToDelete isEnabled={!isActive} onDelete={deleteScript}>
              {(isSwiped) => (
                <ScriptCard
                  scriptId={scriptId}
                  isFirst={index === 0}
                  isLast={index === scriptIds.length - 1}
                  isDragging={isActive}
                  isSwiped={isSwiped}
                  onEdit={() => onEditScript(scriptId)}
                  onShow={() => onShowScript(scriptId)}
                  onDragStart={drag}
                  onMove={(indexChange) => moveScript(store, index, index + indexChange)}
                  onDelete={deleteScript}
                />
              )}
            </SwipeToDelete>
          </ScaleDecorator>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingTop: spacing.sm },
});
