import { type ReactElement, use } from 'react';

import { summarizeFormat } from '@/domain/monitor/summarize-format';
import { useCameraState } from '@/features/camera/use-camera-state';

import { IsCompactContext, MISSING_VALUE, MonitorCell } from './monitor-cell';

export function FormatCell({ onPress }: { onPress?: () => void }): ReactElement {
  const isCompact = use(IsCompactContext);
  const format = useCameraState((state) => state.format);
  const summary = format && summarizeFormat(format);
  const fullText = summary ? `${summary.size} ${summary.encoding}` : MISSING_VALUE;
  const texts =
    isCompact && summary
      ? { label: summary.encoding, value: summary.size }
      : { label: 'Format', value: fullText };

  return (
    <MonitorCell
      {...texts}
      accessibilityLabel="Format"
      accessibilityValueText={fullText}
      accessibilityHint="Opens Settings"
      onPress={onPress}
    />
  );
}
