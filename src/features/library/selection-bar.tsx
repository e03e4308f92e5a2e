import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Take } from '@/domain/take/take';
import { DeleteTakesDialog } from '@/features/takes/delete-takes-dialog';
import { useAppStore } from '@/store/store-context';
import { getTake } from '@/store/takes';
import { AppText } from '@/ui/app-text';
import { Button } from '@/ui/button';
import { colors, spacing } from '@/ui/theme';

interface SelectionBarProps {
  selectedIds: ReadonlySet<string>;
  onDeleted: () => void;
}

export function SelectionBar({ selectedIds, onDeleted }: SelectionBarProps): ReactElement {
  const store = useAppStore();
  const insets = useSafeAreaInsets();
  const [takesToDelete, setTakesToDelete] = useState<Take[] | null>(null);

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      <AppText variant="label" color="textSecondary" style={styles.count}>
        {selectedIds.size === 0 ? 'Tap takes to select' : `${selectedIds.size} selected`}
      </AppText>
      <Button
        label="Delete"
        icon={Trash}
        variant="danger"
        size="compact"
        isDisabled={selectedIds.size === 0}
        onPress={() => setTakesToDelete([...selectedIds].flatMap((id) => getTake(store, id) ?? []))}
      />
      {takesToDelete && (
        <DeleteTakesDialog
          takes={takesToDelete}
          onDeleted={onDeleted}
          onCancel={() => setTakesToDelete(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.outline,
  },
  count: { flex: 1 },
});
