import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useToast } from '../../contexts/ToastContext';
import { useWithdrawDispute, type Dispute } from '../../hooks/useDisputes';
import type { RootStackParamList } from '../../navigation/types';
import { hasOwnStatement } from './disputeStatements';

export function DisputeFooter({ dispute }: { dispute: Dispute }): ReactElement {
  const { t } = useTranslation('trust');
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const showToast = useToast();
  const withdrawDispute = useWithdrawDispute(dispute.id);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const hasReplied = hasOwnStatement(dispute);

  function openSheet(): void {
    withdrawDispute.reset();
    setIsSheetVisible(true);
  }

  function confirmWithdrawal(): void {
    withdrawDispute.mutate(undefined, {
      onSuccess: () => {
        setIsSheetVisible(false);
        showToast(t('dispute.withdraw.done'));
      },
    });
  }

  return (
    <>
      {dispute.allowedActions.includes('reply') ? (
        <Button
          variant={hasReplied ? 'secondary' : 'primary'}
          label={hasReplied ? t('dispute.addDetails') : t('dispute.reply')}
          onPress={() => navigation.navigate('DisputeReply', { disputeId: dispute.id })}
        />
      ) : (
        <Button
          variant="secondary"
          label={t('dispute.viewNeed')}
          onPress={() => navigation.popTo('NeedDetail', { needId: dispute.needId })}
        />
      )}
      {dispute.allowedActions.includes('withdraw') && (
        <Button
          variant="ghost"
          size="small"
          label={t('dispute.withdraw.action')}
          onPress={openSheet}
        />
      )}
      <ConfirmSheet
        isVisible={isSheetVisible}
        title={t('dispute.withdraw.title')}
        message={t('dispute.withdraw.message')}
        confirmLabel={t('dispute.withdraw.confirm')}
        cancelLabel={t('dispute.withdraw.cancel')}
        isLoading={withdrawDispute.isPending}
        error={withdrawDispute.errorMessage}
        onConfirm={confirmWithdrawal}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
