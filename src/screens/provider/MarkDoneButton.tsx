import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useToast } from '../../contexts/ToastContext';
import { useMarkDone } from '../../hooks/useNeeds';

export function MarkDoneButton({ needId }: { needId: string }): ReactElement {
  const { t } = useTranslation('provider');
  const showToast = useToast();
  const markDone = useMarkDone(needId);
  const [isConfirming, setIsConfirming] = useState(false);

  function openSheet(): void {
    markDone.reset();
    setIsConfirming(true);
  }

  // A success unmounts this button, and the callbacks of mutate() would not run after that.
  async function confirm(): Promise<void> {
    try {
      await markDone.mutateAsync();
      showToast(t('detail.markedDone'));
    } catch {
      // The sheet shows markDone.errorMessage.
    }
  }

  return (
    <>
      <Button icon={Check} label={t('detail.markDone')} onPress={openSheet} />
      <ConfirmSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('detail.markDoneTitle')}
        message={t('detail.markDoneMessage')}
        confirmLabel={t('detail.markDoneConfirm')}
        isLoading={markDone.isPending}
        error={markDone.errorMessage}
        onConfirm={() => void confirm()}
      />
    </>
  );
}
