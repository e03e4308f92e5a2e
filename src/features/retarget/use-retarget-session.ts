import { useEffect, useState } from 'react';

import type { Take } from '@/domain/take/take';
import { useWorkflows } from '@/features/root/workflows-context';
import { useServices } from '@/services/services-context';
import { createRetargetSession, type RetargetSession } from '@/workflows/retarget/retarget-session';

/** Opens a session that lasts as long as the calling component. */
export function useRetargetSession(take: Take): RetargetSession {
  const services = useServices();
  const workflows = useWorkflows();
  const [session] = useState(() => createRetargetSession({ ...workflows, services }, take));

  useEffect(() => {
    void session.previewSelections([]);
    return session.cancelUpdate;
  }, [session]);

  return session;
}
