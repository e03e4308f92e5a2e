import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { type DerivedValue, useDerivedValue } from 'react-native-reanimated';

import type { VisiblePerson } from '@/domain/tracking/visible-person';
import type { Size } from '@/ui/rect';

import { RING_SLOT_COUNT, type RingSlots } from './assign-ring-slots';
import { PersonRing } from './person-ring';

interface PersonRingsProps {
  /** The result of `assignRingSlots`. */
  slots: DerivedValue<RingSlots>;
  pictureSize: Size;
  /** The points at the top of the picture that other controls cover. */
  coveredHeight?: number;
  onSelectPerson: (person: VisiblePerson) => void;
}

function RingSlot({
  slotIndex,
  slots,
  pictureSize,
  coveredHeight = 0,
  onSelectPerson,
}: PersonRingsProps & { slotIndex: number }): ReactElement {
  const person = useDerivedValue(() => slots.get()[slotIndex] ?? null);
  const personName = `person ${slotIndex + 1}`;

  function selectPerson(): void {
    const selectedPerson = slots.get()[slotIndex];
    if (!selectedPerson) return;
    onSelectPerson(selectedPerson);
    AccessibilityInfo.announceForAccessibility(`Following ${personName}`);
  }

  return (
    <PersonRing
      person={person}
      pictureSize={pictureSize}
      coveredHeight={coveredHeight}
      label={`Follow ${personName}`}
      onPress={selectPerson}
    />
  );
}

/** A ring on each visible person, positioned within a parent of `pictureSize`. */
export function PersonRings(props: PersonRingsProps): ReactElement[] {
  return Array.from({ length: RING_SLOT_COUNT }, (_, slotIndex) => (
    <RingSlot key={slotIndex} slotIndex={slotIndex} {...props} />
  ));
}
