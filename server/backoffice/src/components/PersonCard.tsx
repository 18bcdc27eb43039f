import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../api/types';
import { formatPhone, useFormat } from '../hooks/use-format';
import { languageNames } from '../i18n';
import { Avatar } from './Avatar';
import { Badge } from './Badge';
import { Card } from './Card';
import { Facts } from './Facts';

interface PersonCardProps {
  title: string;
  person: Schemas['CasePerson'] & { phone?: string | null };
  children?: ReactNode;
}

export function PersonCard({ title, person, children }: PersonCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatName } = useFormat();
  const { displayName, phone, locale, isSuspended, createdAt } = person;
  return (
    <Card
      title={title}
      accessory={isSuspended && <Badge tone="danger">{t('person.suspended')}</Badge>}
    >
      <div className="identity">
        <Avatar name={displayName} />
        <span>
          <strong>{formatName(displayName)}</strong>
          <small>{t('person.memberSince', { date: formatDate(createdAt) })}</small>
        </span>
      </div>
      <Facts
        facts={[
          [t('person.phone'), phone && <a href={`tel:${phone}`}>{formatPhone(phone)}</a>],
          [t('navigation.language'), languageNames[locale]],
        ]}
      />
      {children}
    </Card>
  );
}
