import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Take } from '@/domain/take/take';
import { usePlayback } from '@/features/playback/use-playback';
import { Button } from '@/ui/button';
import { ControlText } from '@/ui/control-text';
import { IconButton } from '@/ui/icon-button';
import { SegmentedControl, type SegmentOption } from '@/ui/segmented-control';
import { spacing } from '@/ui/theme';
import { useIsLandscape } from '@/ui/use-is-landscape';

import { RetargetPictures } from './retarget-pictures';
import { RetargetTimeline } from './retarget-timeline';
import { useRetargetSession } from './use-retarget-session';
import { type SelectionScope, useTargetChoice } from './use-target-choice';

const SCOPE_OPTIONS: SegmentOption<SelectionScope>[] = [
  { value: 'whole_clip', label: 'Whole clip' },
  { value: 'from_here', label: 'From here' },
];

interface RetargetEditorProps {
  take: Take;
  onClose: () => void;
}

export function RetargetEditor({ take, onClose }: RetargetEditorProps): ReactElement {
  const session = useRetargetSession(take);
  const playback = usePlayback({ isInitiallyPaused: true });
  const choice = useTargetChoice(session, playback);
  const segments = useStore(session.state, (state) => state.preview?.plan.segments);
  const isUpdating = useStore(session.state, (state) => state.isUpdating);
  const isLandscape = useIsLandscape();

  async function saveAndClose(): Promise<void> {
    if (await session.saveSelections()) onClose();
  }

  const scopeControl = (
    <SegmentedControl
      label="Follow for"
      options={SCOPE_OPTIONS}
      value={choice.scope}
      onChange={choice.changeScope}
    />
  );

  return (
    <View style={[styles.editor, isLandscape && styles.landscapeEditor]}>
      <View style={styles.header}>
        <IconButton icon={X} label="Cancel" onPress={onClose} />
        <View style={styles.titles}>
          <ControlText accessibilityRole="header" variant="heading">
            Retarget
          </ControlText>
          <ControlText variant="caption" color="textSecondary">
            Tap a person or hold an object
          </ControlText>
        </View>
        {isLandscape && scopeControl}
        <Button
          label="Done"
          size="compact"
          isDisabled={isUpdating}
          onPress={() => void saveAndClose()}
        />
      </View>
      <RetargetPictures take={take} session={session} playback={playback} choice={choice} />
      {!isLandscape && scopeControl}
      <RetargetTimeline take={take} segments={segments ?? []} playback={playback} />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: {
    flex: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  landscapeEditor: { paddingTop: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
