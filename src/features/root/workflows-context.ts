import { createContext, use } from 'react';

import type { Workflows } from '@/workflows/create-workflows';

export const WorkflowsContext = createContext<Workflows | null>(null);

export function useWorkflows(): Workflows {
  const workflows = use(WorkflowsContext);
  if (!workflows) throw new Error('useWorkflows requires a WorkflowsContext provider');
  return workflows;
}
