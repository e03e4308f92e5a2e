import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DIAL_KINDS } from '@/domain/exposure/manual-values';
import { DialScreen } from '@/features/dials/dial-screen';

function returnToCamera(): void {
  router.dismissTo('/');
}

function offerPro(): void {
  router.replace('/pro');
}

export default function DialRoute(): ReactElement {
  const params = useLocalSearchParams<{ kind?: string }>();
  return (
    <DialScreen
      kind={DIAL_KINDS.find((kind) => kind === params.kind) ?? 'shutter'}
      onClose={returnToCamera}
      onOpenDial={(kind) => router.setParams({ kind })}
      onOpenSettings={(section) => router.replace({ pathname: '/settings', params: { section } })}
      onProRequired={offerPro}
    />
  );
}
