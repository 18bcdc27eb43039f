import { SearchX } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { EmptyState } from '../components/EmptyState';
import { Page } from '../components/Page';

export function NotFoundPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('notFound.title')}>
      <EmptyState
        icon={SearchX}
        tone="accent"
        title={t('notFound.heading')}
        message={t('notFound.message')}
      >
        <Link className="button primary" to="/">
          {t('notFound.action')}
        </Link>
      </EmptyState>
    </Page>
  );
}
