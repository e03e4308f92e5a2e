import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DialKind } from '@/domain/exposure/manual-values';
import { CameraRegion } from '@/features/camera/layout/camera-region';
import { useCameraLayout } from '@/features/camera/layout/use-camera-layout';
import { useRecorderPhase } from '@/features/camera/use-recorder-phase';
import { Scrim } from '@/ui/scrim';
import { spacing } from '@/ui/theme';

import { DialCell } from './cells/dial-cell';
import { FormatCell } from './cells/format-cell';
import { GridCell } from './cells/grid-cell';
import { LensCell } from './cells/lens-cell';
import { LevelCell } from './cells/level-cell';
import { MicrophoneCell } from './cells/microphone-cell';
import { IsCompactContext } from './cells/monitor-cell';
import { StorageCell } from './cells/storage-cell';
import { type CellName, selectMonitorLayout } from './monitor-layout';

export interface MonitorStripProps {
  onOpenDial: (kind: DialKind) => void;
  onOpenSettings: (section?: 'storage') => void;
}

/** Each cell subscribes to its own text, so a reading never renders the strip. */
export function MonitorStrip({ onOpenDial, onOpenSettings }: MonitorStripProps): ReactElement {
  const { isCompact, rows } = selectMonitorLayout(useCameraLayout());
  // Settings would hide the picture, and cannot change a take that has begun.
  const isIdle = useRecorderPhase() === 'idle';
  const openFormat = isIdle ? (): void => onOpenSettings() : undefined;
  const openStorage = isIdle ? (): void => onOpenSettings('storage') : undefined;

  const cells: Record<CellName, ReactElement> = {
    lens: <LensCell />,
    format: <FormatCell onPress={openFormat} />,
    shutter: <DialCell kind="shutter" onOpenDial={onOpenDial} />,
    iso: <DialCell kind="iso" onOpenDial={onOpenDial} />,
    whiteBalance: <DialCell kind="whiteBalance" onOpenDial={onOpenDial} />,
    focus: <DialCell kind="focus" onOpenDial={onOpenDial} />,
    level: <LevelCell />,
    grid: <GridCell />,
    microphone: <MicrophoneCell onPress={openStorage} />,
    storage: <StorageCell onPress={openStorage} />,
  };

  return (
    <CameraRegion name="monitor" align="fill">
      <Scrim style={styles.strip}>
        <IsCompactContext value={isCompact}>
          {rows.map((widths, rowIndex) => (
            <View key={rowIndex} style={styles.row}>
              {(Object.keys(widths) as CellName[]).map((name) => (
                <View key={name} style={{ flex: widths[name] }}>
                  {cells[name]}
                </View>
              ))}
            </View>
          ))}
        </IsCompactContext>
      </Scrim>
    </CameraRegion>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: spacing.xs },
  row: { flexDirection: 'row' },
});
