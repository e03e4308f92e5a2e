import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';

import { useWorkflows } from '@/features/root/workflows-context';

import { PanelButton } from './panel-button';

export function RestartButton(): ReactElement {
  const { teleprompter } = useWorkflows();
  return (
    <PanelButton label="Back to start" content={RotateCcw} onPress={() => teleprompter.seekTo(0)} />
  );
}
