import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useToast } from '../../contexts/ToastContext';
import { useConfirmVisit } from '../../hooks/useVisit';
import type { Schemas } from '../../services/apiTypes';
import { SummaryRow } from './SummaryRow';
import { VisitSheet } from './VisitSheet';
import { VisitSummary } from './VisitSummary';

interface VisitCardProps {
  need: Pick<Schemas['NeedDetail'], 'id' | 'visit' | 'allowedActions'>;
}

/** Shown from the award until the work is marked done. */
export function VisitCard({ need }: VisitCardProps): ReactElement | null {
  const { t } = useTranslation('visit');
  const showToast = useToast();
  const confirmVisit = useConfirmVisit(need.id);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { visit, allowedActions } = need;
  if (!allowedActions.includes('propose_visit')) return null;

  const canConfirm = allowedActions.includes('confirm_visit');
  const changeLabel = canConfirm ? t('counterPropose') : t('change');
  return (
    <Card stripTone={canConfirm ? 'warning' : undefined}>
      {visit ? (
        <VisitSummary visit={visit} canConfirm={canConfirm} />
      ) : (
        <SummaryRow icon={CalendarPlus} title={t('title')} message={t('empty')} />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          size="small"
          className="grow"
          label={visit ? changeLabel : t('propose')}
          onPress={() => setIsSheetVisible(true)}
        />
        {visit && canConfirm && (
          <Button
            size="small"
            className="grow"
            label={t('confirm')}
            accessibilityLabel={t('confirmLabel')}
            isLoading={confirmVisit.isPending}
            onPress={() =>
              confirmVisit.mutate(visit.scheduledAt, { onSuccess: () => showToast(t('confirmed')) })
            }
          />
        )}
      </View>
      <VisitSheet
        isVisible={isSheetVisible}
        needId={need.id}
        visit={visit}
        onClose={() => setIsSheetVisible(false)}
      />
    </Card>
  );
}
