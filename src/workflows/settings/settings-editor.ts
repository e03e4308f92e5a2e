import { shallow } from 'zustand/vanilla/shallow';

import type { FormatChoice } from '@/domain/capture-format/format-values';
import { planFormatChoice } from '@/domain/capture-format/plan-format-choice';
import { describeSideEffects, type FormatRow } from '@/domain/settings/describe-side-effects';
import { RESOLUTION_LABELS } from '@/domain/settings/format-labels';
import {
  type EditableFormat,
  resolveEditableFormat,
} from '@/domain/settings/resolve-editable-format';
import type { Settings } from '@/domain/settings/settings';
import type { Services } from '@/services/services';
import type { AppStore } from '@/store/app-store';
import { updateSettings } from '@/store/settings';
import { buildCaptureRequest } from '@/workflows/camera-session/build-capture-request';
import type { CameraSession } from '@/workflows/camera-session/camera-session';
import type { DiagnosticsLog } from '@/workflows/diagnostics/diagnostics-log';
import type { Notices } from '@/workflows/notices/notices';
import type { Permissions } from '@/workflows/permissions/permissions';

/**
 * Edits the settings that decide the video format, and tells the user what else each edit changed.
 * Edits are ignored while the format is locked.
 */
export interface SettingsEditor {
  /** Applies `choice`, at the cost of any option that conflicts with it. */
  chooseFormat: (choice: FormatChoice, editedRow: FormatRow) => void;
  applyChanges: (changes: Partial<Settings>, editedRow: FormatRow | null) => void;
  /** Shows the system's directory picker, and records to the directory that the user picks. */
  pickDrive: () => Promise<void>;
}

interface SettingsEditorDependencies {
  services: Pick<Services, 'storage'>;
  store: AppStore;
  permissions: Permissions;
  cameraSession: CameraSession;
  notices: Notices;
  diagnosticsLog: DiagnosticsLog;
}

/** Explains a conflict that recording to a drive would avoid. */
function describeDriveLimit(editable: EditableFormat, choice: FormatChoice): string | null {
  const { resolution, fps, codec } = { ...editable.values, ...choice };
  if (editable.findUnavailableReason({ resolution, fps, codec }) !== 'destination') return null;
  return `ProRes in ${RESOLUTION_LABELS[resolution]} at ${fps} fps needs an external drive.`;
}

export function createSettingsEditor(dependencies: SettingsEditorDependencies): SettingsEditor {
  const { services, store, cameraSession, notices, diagnosticsLog } = dependencies;

  function readEditableFormat(): EditableFormat | null {
    const state = cameraSession.state.getState();
    if (!state.capabilities) return null;
    const request = buildCaptureRequest(state.capabilities, state, dependencies);
    return resolveEditableFormat(request, state.rejectedFormatKeys);
  }

  function applyChanges(
    changes: Partial<Settings>,
    editedRow: FormatRow | null,
    choice: FormatChoice = {},
  ): void {
    if (cameraSession.state.getState().isFormatLocked) return;
    const previous = readEditableFormat();
    updateSettings(store, changes);
    const current = readEditableFormat();
    if (!previous || !current) return;

    const isChoiceApplied = shallow(current.values, { ...current.values, ...choice });
    const sentences = [
      isChoiceApplied ? null : 'This phone can’t record that combination.',
      describeSideEffects(previous.values, current.values, editedRow),
      describeDriveLimit(previous, choice),
    ];
    const message = sentences.filter((sentence) => sentence !== null).join(' ');
    if (message) notices.showNotice({ tone: 'info', topic: 'format', message });
    else notices.dismissTopic('format');
  }

  return {
    applyChanges,
    chooseFormat(choice, editedRow) {
      const editable = readEditableFormat();
      const changes = editable && planFormatChoice(editable.request, choice);
      if (changes) applyChanges(changes, editedRow, choice);
    },
    async pickDrive() {
      try {
        const drive = await services.storage.pickDirectory();
        if (!drive) return;
        applyChanges(
          { destination: 'external', driveBookmark: drive.bookmark, driveName: drive.name },
          null,
        );
      } catch (error) {
        diagnosticsLog.logError('pickDirectory', error);
        notices.showNotice({
          tone: 'warning',
          message: 'That folder can’t be used. Choose another on the drive.',
        });
      }
    },
  };
}
