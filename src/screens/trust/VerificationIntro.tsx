import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { HeroCard } from '../../components/HeroCard';
import type { Verification } from '../../hooks/useVerification';
import { IdIllustration } from './IdIllustration';
import { SummaryRow } from './SummaryRow';
import { SupportNote } from './SupportNote';

/** Says why documents are asked for: a first verification, a rejection or a revocation. */
export function VerificationIntro({ status, submission }: Verification): ReactElement {
  const { t } = useTranslation('trust');
  if (status !== 'rejected') {
    return (
      <HeroCard
        title={t('verification.intro.title')}
        message={t('verification.intro.message')}
        illustration={<IdIllustration />}
      />
    );
  }
  const kind = submission?.isRevoked ? 'revoked' : 'rejected';
  return (
    <Card stripTone="danger">
      <SummaryRow
        icon={ShieldAlert}
        tone="danger"
        title={t(`verification.${kind}.title`)}
        message={t(`verification.${kind}.message`)}
      />
      {submission?.reason ? (
        <SupportNote tone="danger" title={t('supportNote')} text={submission.reason} />
      ) : null}
    </Card>
  );
}
