import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { IconText } from '../../components/IconText';
import { StatRow } from '../../components/StatRow';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import type { NeedDetail } from '../../hooks/useNeeds';

export function ClientRecordCard({ client }: { client: NeedDetail['client'] }): ReactElement {
  const { t } = useTranslation('provider');
  const { formatNumber, formatRating } = useFormatters();
  const { ratingAvg, ratingCount, paidCount, awardedPercent } = client;
  return (
    <Card>
      <Text role="heading" variant="subheading">
        {t('client.title')}
      </Text>
      {awardedPercent === null ? (
        <Text color="secondary">{t('client.new')}</Text>
      ) : (
        <StatRow
          stats={[
            ratingAvg === null
              ? { value: '–', label: t('client.noRating') }
              : {
                  value: `★ ${formatRating(ratingAvg)}`,
                  label: t('client.rating', { count: ratingCount }),
                },
            { value: formatNumber(paidCount), label: t('client.paid', { count: paidCount }) },
            { value: `${awardedPercent}%`, label: t('client.awarded') },
          ]}
        />
      )}
      <IconText icon={Lock} text={t('client.privacy')} />
    </Card>
  );
}
