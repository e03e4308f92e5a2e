import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type ReactElement, useState } from 'react';

import type { Take, TakeVersion } from '@/domain/take/take';
import { useRequirePro } from '@/features/pro/use-require-pro';
import { useWorkflows } from '@/features/root/workflows-context';
import { Button } from '@/ui/button';

import type { ReviewStage } from './review-stage';

interface PrimaryActionProps {
  take: Take;
  version: TakeVersion;
  stage: ReviewStage;
}

function SaveButton({ take, version, stage }: PrimaryActionProps): ReactElement {
  const { takeActions } = useWorkflows();
  const [isSaving, setIsSaving] = useState(false);
  const isVertical = version === 'vertical';
  const isSaved =
    stage === 'ready' && (isVertical ? take.verticalPhotoLibraryId : take.photoLibraryId) !== null;
  const saveLabel = isVertical ? 'Save vertical to Photos' : 'Save to Photos';

  async function saveVersion(): Promise<void> {
    setIsSaving(true);
    await takeActions.saveToPhotoLibrary(take.id, version);
    setIsSaving(false);
  }

  // A saved version can be saved again, because the app cannot see that its copy was deleted.
  return (
    <Button
      label={isSaved ? 'Saved to Photos' : saveLabel}
      accessibilityLabel={isSaved ? 'Saved to Photos. Save again' : saveLabel}
      icon={isSaved ? Check : Download}
      variant={isSaved ? 'secondary' : 'primary'}
      isDisabled={stage !== 'ready'}
      isLoading={isSaving}
      onPress={() => void saveVersion()}
    />
  );
}

/** The next step for the version on screen. */
export function PrimaryAction({ take, version, stage }: PrimaryActionProps): ReactElement {
  const { processing } = useWorkflows();
  const requirePro = useRequirePro();

  switch (stage) {
    case 'blocked':
      return <Button label="Unlock unlimited Follow" onPress={() => requirePro()} />;
    case 'not_made':
      return (
        <Button label="Make vertical" onPress={() => void processing.requestVertical(take.id)} />
      );
    case 'failed':
      return (
        <Button label="Retry" icon={RotateCw} onPress={() => void processing.retryTake(take.id)} />
      );
    default:
      return <SaveButton key={version} take={take} version={version} stage={stage} />;
  }
}
