import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Take } from '@/domain/take/take';
import { useWorkflows } from '@/features/root/workflows-context';
import { useServices } from '@/services/services-context';
import { colors, radii } from '@/ui/theme';
import {
  FILMSTRIP_FRAME_COUNT,
  resolveFilmstripFrame,
} from '@/workflows/retarget/resolve-filmstrip-frame';

/** Evenly spaced frames of the take, which appear from left to right as they are created. */
export function Filmstrip({ take }: { take: Take }): ReactElement {
  const services = useServices();
  const { diagnosticsLog } = useWorkflows();
  const [frameUris, setFrameUris] = useState<string[]>([]);
  const resolveFrame = useEffectEvent((frameIndex: number) =>
    resolveFilmstripFrame(services, take, frameIndex),
  );

  useEffect(() => {
    if (frameUris.length === FILMSTRIP_FRAME_COUNT) return;
    resolveFrame(frameUris.length).then(
      (uri) => setFrameUris([...frameUris, uri]),
      (error: unknown) => diagnosticsLog.logError('resolveFilmstripFrame', error),
    );
  }, [diagnosticsLog, frameUris]);

  return (
    <View style={styles.strip}>
      {frameUris.map((uri) => (
        <services.StillImage key={uri} uri={uri} style={styles.frame} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    height: 36,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.badge,
    backgroundColor: colors.surfaceRaised,
    pointerEvents: 'none',
  },
  frame: { width: `${100 / FILMSTRIP_FRAME_COUNT}%`, height: '100%' },
});
