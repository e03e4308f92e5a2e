import Film from 'lucide-react-native/icons/film';
import Images from 'lucide-react-native/icons/images';
import { type ReactElement, useState } from 'react';

import { formatDay, formatTimeOfDay } from '@/domain/text/format-date';
import { describeTake } from '@/features/takes/take-labels';
import { useIsLibraryLoaded, useTake } from '@/store/takes';
import { useTodayStartMs } from '@/store/use-today-start-ms';
import { IconButton } from '@/ui/icon-button';
import { Screen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { StateMessage } from '@/ui/state-message';

import { TakeReview } from './take-review';

interface ClipReviewScreenProps {
  takeId: string;
  onBack: () => void;
  onOpenLibrary: () => void;
  onRetarget: () => void;
}

export function ClipReviewScreen({
  takeId,
  onBack,
  onOpenLibrary,
  onRetarget,
}: ClipReviewScreenProps): ReactElement {
  const take = useTake(takeId);
  const isLibraryLoaded = useIsLibraryLoaded();
  const todayStartMs = useTodayStartMs();
  const [isClosing, setIsClosing] = useState(false);

  function closeScreen(): void {
    setIsClosing(true);
    onBack();
  }

  return (
    <Screen>
      <ScreenHeader
        variant="centered"
        title={
          take
            ? `${formatDay(take.createdAt, todayStartMs)}, ${formatTimeOfDay(take.createdAt)}`
            : ''
        }
        subtitle={take ? describeTake(take) : undefined}
        onBack={onBack}
        actions={<IconButton icon={Images} label="Library" onPress={onOpenLibrary} />}
      />
      {take && (
        <TakeReview key={take.id} take={take} onRetarget={onRetarget} onDeleted={closeScreen} />
      )}
      {!take && isLibraryLoaded && !isClosing && (
        <StateMessage
          icon={Film}
          title="This take isn’t here"
          text="It may have been deleted."
          action={{ label: 'Open Library', onPress: onOpenLibrary }}
        />
      )}
    </Screen>
  );
}
