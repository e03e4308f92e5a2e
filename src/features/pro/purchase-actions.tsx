import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useWorkflows } from '@/features/root/workflows-context';
import { Button } from '@/ui/button';
import { spacing } from '@/ui/theme';

import { StoreResultBanner } from './store-result-banner';

function BuyButton(): ReactElement {
  const { entitlement } = useWorkflows();
  const { price, isPriceLoading, activeRequest } = useStore(entitlement.state);

  if (price === null) {
    return (
      <Button
        label={isPriceLoading ? 'Getting the price' : 'Try again'}
        isLoading={isPriceLoading}
        isDisabled={activeRequest !== null}
        onPress={() => void entitlement.loadPrice()}
      />
    );
  }
  return (
    <Button
      label={activeRequest === 'buy' ? 'Waiting for the store' : `Buy Pro · ${price}`}
      isLoading={activeRequest === 'buy'}
      isDisabled={activeRequest !== null}
      onPress={() => void entitlement.buyPro()}
    />
  );
}

export function PurchaseActions(): ReactElement {
  const { entitlement } = useWorkflows();
  const { activeRequest, isRequestSlow, result } = useStore(entitlement.state);
  const bannerResult = isRequestSlow ? 'slow' : result;

  useEffect(() => {
    void entitlement.loadPrice();
  }, [entitlement]);

  return (
    <View style={styles.actions}>
      {bannerResult && <StoreResultBanner result={bannerResult} />}
      <BuyButton />
      {isRequestSlow ? (
        <Button label="Cancel" variant="link" size="compact" onPress={entitlement.cancelRequest} />
      ) : (
        <Button
          label="Restore purchase"
          variant="text"
          size="compact"
          isLoading={activeRequest === 'restore'}
          isDisabled={activeRequest !== null}
          onPress={() => void entitlement.restorePro()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The last button has no fill, so its own padding supplies part of the bottom margin.
  actions: { gap: spacing.sm, marginBottom: -spacing.sm },
});
