import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentProps, ReactElement } from 'react';

import { Banner } from '@/ui/banner';
import { useAnnouncement } from '@/ui/use-announcement';
import type { StoreResult } from '@/workflows/entitlement/entitlement';

const BANNERS: Record<StoreResult | 'slow', ComponentProps<typeof Banner>> = {
  slow: { tone: 'info', icon: Clock, message: 'The store is taking longer than usual' },
  purchased: { tone: 'info', icon: CircleCheck, message: 'Purchase complete' },
  restored: { tone: 'info', icon: CircleCheck, message: 'Purchase restored' },
  pending: {
    tone: 'info',
    icon: Clock,
    message: 'Purchase waiting for approval',
  },
  nothing_to_restore: {
    tone: 'info',
    icon: Info,
    message: 'No Pro purchase on this store account',
  },
  purchase_failed: { icon: CircleAlert, message: 'Purchase failed; try again' },
  restore_failed: { icon: CircleAlert, message: 'Restore failed; try again' },
  unreachable: { icon: WifiOff, message: 'Store unreachable; try again' },
};

export function StoreResultBanner({ result }: { result: StoreResult | 'slow' }): ReactElement {
  useAnnouncement(BANNERS[result].message);
  return <Banner {...BANNERS[result]} />;
}
