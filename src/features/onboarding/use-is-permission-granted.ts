import { useStore } from 'zustand';

import { useWorkflows } from '@/features/root/workflows-context';
import type { PermissionName } from '@/workflows/permissions/permissions';

export function useIsPermissionGranted(name: PermissionName): boolean {
  return useStore(useWorkflows().permissions.state, (statuses) => statuses[name] === 'granted');
}
