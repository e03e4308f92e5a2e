import ScanFace from 'lucide-react-native/icons/scan-face';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { canRetarget } from '@/domain/take/can-retarget';
import type { Take, TakeVersion } from '@/domain/take/take';
import { getVerticalPolicy } from '@/domain/take/vertical-policy';
import { useWorkflows } from '@/features/root/workflows-context';
import { DeleteTakesDialog } from '@/features/takes/delete-takes-dialog';
import { spacing } from '@/ui/theme';

import { ActionButton } from './action-button';
import type { ReviewStage } from './review-stage';

interface SecondaryActionsProps {
  take: Take;
  version: TakeVersion;
  stage: ReviewStage;
  onRetarget: () => void;
  onDeleted: () => void;
}

export function SecondaryActions({
  take,
  version,
  stage,
  onRetarget,
  onDeleted,
}: SecondaryActionsProps): ReactElement {
  const { takeActions } = useWorkflows();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  // When a mode's video can't be made, the file that the camera recorded can still be exported.
  const hasOnlySource = stage === 'failed' && !take.isOriginalReady;

  return (
    <View style={styles.row}>
      <ActionButton
        icon={Share}
        label="Share"
        isDisabled={stage !== 'ready' && !hasOnlySource}
        onPress={() => void takeActions.shareTake(take.id, hasOnlySource ? 'original' : version)}
      />
      {getVerticalPolicy(take) !== 'never' && (
        <ActionButton
          icon={ScanFace}
          label="Retarget"
          isDisabled={!canRetarget(take)}
          onPress={onRetarget}
        />
      )}
      <ActionButton
        icon={Trash}
        label="Delete"
        isDisabled={take.status === 'recording'}
        onPress={() => setIsConfirmingDelete(true)}
      />
      {isConfirmingDelete && (
        <DeleteTakesDialog
          takes={[take]}
          onDeleted={onDeleted}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginTop: spacing.sm },
});
