import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import logoUrl from '../logo.svg';

export function Brand(): ReactNode {
  const { t } = useTranslation();
  return (
    <div className="brand">
      <img src={logoUrl} alt="" width={40} height={40} />
      <span>
        <strong>Timio</strong>
        <small>{t('navigation.subtitle')}</small>
      </span>
    </div>
  );
}
