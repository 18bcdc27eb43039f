import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { PhotoGrid } from '../../components/PhotoGrid';
import { caseIcons } from '../../components/case-icons';
import { Tile } from '../../components/Tile';
import { useFormat } from '../../hooks/use-format';

export function TimelineCard({ dispute }: { dispute: Schemas['DisputeCase'] }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatName } = useFormat();
  return (
    <Card
      title={t('dispute.evidence')}
      accessory={<Badge tone="danger">{t(`dispute.reasons.${dispute.reason}`)}</Badge>}
    >
      <ol className="timeline">
        {dispute.events.map(({ id, kind, actorRole, text, photos, createdAt }) => {
          const party =
            actorRole === 'client' || actorRole === 'provider' ? dispute[actorRole] : undefined;
          return (
            <li key={id}>
              {party ? (
                <Avatar name={party.displayName} />
              ) : (
                <Tile icon={caseIcons.dispute} tone="neutral" />
              )}
              <div className="timeline-entry">
                <div>
                  <strong>
                    {party && `${formatName(party.displayName)} · `}
                    {t(`person.${actorRole}`)}
                  </strong>
                  <small>
                    {t(`dispute.events.${kind}`)} · {formatDateTime(createdAt)}
                  </small>
                </div>
                {actorRole === 'system' && <p>{t('dispute.escalated')}</p>}
                {text && <p className="user-text">{text}</p>}
                <PhotoGrid photoIds={photos} />
              </div>
            </li>
          );
        })}
      </ol>
    </Card>
  );
}
