import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconText } from '../../components/IconText';
import { PhotoStrip } from '../../components/PhotoStrip';
import { Text } from '../../components/Text';
import { Timeline, type TimelineStep } from '../../components/Timeline';
import { useFormatters } from '../../hooks/useFormatters';
import type { Verification } from '../../hooks/useVerification';
import { verificationStatusTones } from '../../theme/statusTones';

/** The body of the screen for a pending or verified provider. */
export function VerificationProgress({ status, submission }: Verification): ReactElement {
  const { t } = useTranslation('trust');
  const { formatDate } = useFormatters();
  const isVerified = status === 'verified';
  const kind = isVerified ? 'verified' : 'pending';
  const photoIds = submission?.idPhoto ? [submission.idPhoto, ...submission.certificatePhotos] : [];
  const steps: TimelineStep[] = [
    {
      key: 'sent',
      label: t('verification.steps.sent'),
      state: 'done',
      time: submission ? formatDate(submission.createdAt) : undefined,
    },
    {
      key: 'review',
      label: t('verification.steps.review'),
      state: isVerified ? 'done' : 'current',
      time: submission?.decidedAt ? formatDate(submission.decidedAt) : undefined,
    },
    {
      key: 'verified',
      label: t('verification.steps.verified'),
      state: isVerified ? 'done' : 'upcoming',
    },
  ];

  return (
    <>
      <EmptyState
        icon={isVerified ? BadgeCheck : Hourglass}
        tone={verificationStatusTones[kind]}
        title={t(`verification.${kind}.title`)}
        message={t(`verification.${kind}.message`)}
      />
      <Card>
        <Timeline steps={steps} />
      </Card>
      {photoIds.length > 0 && (
        <Card>
          <Text role="heading" variant="subheading">
            {t('verification.documents')}
          </Text>
          <PhotoStrip photoIds={photoIds} />
          <IconText icon={Lock} text={t('verification.privacy')} />
        </Card>
      )}
    </>
  );
}
