import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import Ban from 'lucide-react-native/icons/ban';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ScrollBody } from '../../components/ScrollBody';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { RootStackParamList } from '../../navigation/types';
import { BlockUserSheet } from './BlockUserSheet';
import { SummaryRow } from './SummaryRow';
import { useBlockUser } from './useBlockUser';

export function ReportConfirmation({ authorId }: { authorId: string | undefined }): ReactElement {
  const { t } = useTranslation('trust');
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  // The screen beneath may show a need that the block hides.
  const block = useBlockUser({ onBlocked: () => navigation.popToTop() });
  useAnnouncement(t('report.sent.title'));
  return (
    <ScrollBody>
      <EmptyState
        icon={ShieldCheck}
        tone="success"
        title={t('report.sent.title')}
        message={t('report.sent.message')}
      />
      {authorId !== undefined && (
        <Card>
          <SummaryRow
            icon={Ban}
            tone="danger"
            title={t('report.blockOffer.title')}
            message={t('report.blockOffer.message')}
          />
          <Button
            variant="outline"
            size="small"
            label={t('block.action')}
            onPress={() => block.open({ id: authorId })}
          />
        </Card>
      )}
      <BlockUserSheet block={block} />
    </ScrollBody>
  );
}
