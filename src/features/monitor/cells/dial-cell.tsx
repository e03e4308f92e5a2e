import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { formatDialValue } from '@/domain/exposure/format-dial-value';
import type { DialKind } from '@/domain/exposure/manual-values';
import { DIAL_TITLES } from '@/features/dials/dial-titles';
import { useDialRestriction } from '@/features/dials/use-dial-restriction';
import {
  useIsShutterStacked,
  useManualValue,
  useReportedValue,
} from '@/features/dials/use-dial-values';
import { useShutterNotation } from '@/features/dials/use-shutter-notation';
import { useRequirePro } from '@/features/pro/use-require-pro';
import { useWorkflows } from '@/features/root/workflows-context';

import { MISSING_VALUE, MonitorCell } from './monitor-cell';

const LABELS: Record<DialKind, string> = { ...DIAL_TITLES, whiteBalance: 'WB' };

function useCellText(kind: DialKind, manualValue: number | null): string {
  const notation = useShutterNotation();
  const hasReading = useStore(useWorkflows().monitor.state, ({ values }) => values !== null);

  return useReportedValue(kind, (reportedValue) => {
    if (kind === 'focus' && manualValue === null && hasReading) {
      return reportedValue === null ? 'Fixed' : 'AF';
    }
    // The sensor's gains can stop short of an extreme temperature, so that one is read back.
    const value =
      kind === 'whiteBalance' ? (reportedValue ?? manualValue) : (manualValue ?? reportedValue);
    if (value === null) return hasReading ? 'Auto' : MISSING_VALUE;
    return formatDialValue(kind, value, notation);
  });
}

interface DialCellProps {
  kind: DialKind;
  onOpenDial: (kind: DialKind) => void;
}

export function DialCell({ kind, onOpenDial }: DialCellProps): ReactElement {
  const { manualControls, notices } = useWorkflows();
  const requirePro = useRequirePro();
  const restriction = useDialRestriction(kind);
  const manualValue = useManualValue(kind);
  const text = useCellText(kind, manualValue);
  const isStacked = useIsShutterStacked() && kind === 'shutter';
  const isOpen = useStore(manualControls.state, ({ openDial }) => openDial === kind);

  function openDial(): void {
    if (restriction) notices.showNotice({ tone: 'info', topic: 'dial', message: restriction });
    else requirePro(() => onOpenDial(kind));
  }

  return (
    <MonitorCell
      label={isStacked ? 'Stacked' : LABELS[kind]}
      value={text}
      valueColor={manualValue === null ? 'text' : 'accent'}
      accessibilityLabel={isStacked ? 'Stacked shutter' : DIAL_TITLES[kind]}
      accessibilityValueText={`${text}, ${manualValue === null ? 'automatic' : 'manual'}`}
      accessibilityHint="Opens its dial"
      isSelected={isOpen}
      onPress={openDial}
    />
  );
}
