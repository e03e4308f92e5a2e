import type { ReactElement, ReactNode } from 'react';

import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/services-context';
import { StoreContext } from '@/store/store-context';
import type { Workflows } from '@/workflows/create-workflows';

import { WorkflowsContext } from './workflows-context';

interface AppProvidersProps {
  services: Services;
  workflows: Workflows;
  children?: ReactNode;
}

/** Supplies the objects that live outside React, and so outlive a screen that throws. */
export function AppProviders({ services, workflows, children }: AppProvidersProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <WorkflowsContext value={workflows}>
        <StoreContext value={workflows.store}>{children}</StoreContext>
      </WorkflowsContext>
    </ServicesContext>
  );
}
