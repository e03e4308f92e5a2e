import { type ReactElement, useMemo } from 'react';

import type { CaptureRequest } from '@/domain/capture-format/capture-request';
import type { FormatChoice } from '@/domain/capture-format/format-values';
import { MODES } from '@/domain/modes/modes';
import { describeLens, describeUnavailableReason } from '@/domain/settings/format-labels';
import {
  type EditableFormat,
  resolveEditableFormat,
} from '@/domain/settings/resolve-editable-format';
import { useCameraState } from '@/features/camera/use-camera-state';

import { ColorRows } from './color-rows';
import { EncodingRows } from './encoding-rows';
import { OpenGateRow } from './open-gate-row';
import { ProResRow } from './prores-row';
import { StabilizationRow } from './stabilization-row';
import { useStorageEstimate } from './use-storage-estimate';
import { SettingsSection } from '../settings-section';
import { useLockReason } from '../use-lock-reason';

function FormatRows({ editable }: { editable: EditableFormat }): ReactElement {
  const { request, format } = editable;
  const lockReason = useLockReason();
  const storageEstimate = useStorageEstimate(format);

  function getDisabledReason(choice: FormatChoice): string | null {
    const reason = editable.findUnavailableReason(choice);
    return reason ? describeUnavailableReason(reason, request, format.lens) : lockReason;
  }

  const rowProps = { editable, getDisabledReason };
  return (
    <SettingsSection
      title="Format"
      scope={`${MODES[format.mode].label} · ${describeLens(format.lens)}`}
      footnote={storageEstimate}
    >
      <EncodingRows {...rowProps} />
      <StabilizationRow {...rowProps} />
      <ColorRows {...rowProps} />
      <ProResRow {...rowProps} />
      <OpenGateRow {...rowProps} />
    </SettingsSection>
  );
}

/** Shows the format of the next take, which can be less than the stored settings ask for. */
export function FormatSection({ request }: { request: CaptureRequest }): ReactElement | null {
  const rejectedFormatKeys = useCameraState((state) => state.rejectedFormatKeys);
  const editable = useMemo(
    () => resolveEditableFormat(request, rejectedFormatKeys),
    [request, rejectedFormatKeys],
  );
  return editable && <FormatRows editable={editable} />;
}
