import type { ReactElement } from 'react';

import type { Take } from '@/domain/take/take';
import { formatCount } from '@/domain/text/format-count';
import { useWorkflows } from '@/features/root/workflows-context';
import { ConfirmDialog } from '@/ui/confirm-dialog';

import { describeDeletion } from './describe-deletion';

interface DeleteTakesDialogProps {
  takes: Take[];
  onDeleted: () => void;
  onCancel: () => void;
}

export function DeleteTakesDialog({
  takes,
  onDeleted,
  onCancel,
}: DeleteTakesDialogProps): ReactElement {
  const { takeActions } = useWorkflows();
  const subject = takes.length === 1 ? 'this take' : formatCount(takes.length, 'take', 'takes');

  function deleteTakes(): void {
    void takeActions.deleteTakes(takes.map(({ id }) => id));
    onDeleted();
  }

  return (
    <ConfirmDialog
      title={`Delete ${subject}?`}
      message={describeDeletion(takes)}
      confirmLabel={takes.length === 1 ? 'Delete take' : 'Delete takes'}
      onConfirm={deleteTakes}
      onCancel={onCancel}
    />
  );
}
