import type { FormatChoice } from '@/domain/capture-format/format-values';
import type { EditableFormat } from '@/domain/settings/resolve-editable-format';

export interface FormatRowProps {
  editable: EditableFormat;
  /** Returns why `choice` cannot be selected, in the user's words, or null when it can. */
  getDisabledReason: (choice: FormatChoice) => string | null;
}
