import { useState, type ReactElement } from 'react';

import type { BillingGateway, PurchaseResult } from '../src/adapters/billing';
import { ConfirmSheet } from '../src/components/ConfirmSheet';
import { createFakeBillingGateway } from './fakeBillingGateway';

type PurchaseStatus = PurchaseResult['status'];

/** The fake billing gateway, with a sheet in place of the store's dialog to choose the result. */
export function useFakeStore(): { billing: BillingGateway; storeSheet: ReactElement } {
  const [request, setRequest] = useState<{ resolve: (status: PurchaseStatus) => void } | null>(
    null,
  );
  const [billing] = useState(() =>
    createFakeBillingGateway(() => new Promise((resolve) => setRequest({ resolve }))),
  );

  function finishRequest(status: PurchaseStatus): void {
    setRequest(null);
    request?.resolve(status);
  }

  const storeSheet = (
    <ConfirmSheet
      isVisible={request !== null}
      title="Fake store"
      message="Choose the result of this purchase. Nothing is charged."
      confirmLabel="Succeed"
      cancelLabel="Fail"
      onConfirm={() => finishRequest('succeeded')}
      onClose={() => finishRequest('failed')}
    />
  );
  return { billing, storeSheet };
}
