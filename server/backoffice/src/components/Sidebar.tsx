import { LogOut, ScrollText } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NavLink } from 'react-router';
import type { CaseKind, Schemas } from '../api/types';
import { useSignOut } from '../hooks/use-agent';
import { useWaitingCounts } from '../hooks/use-waiting-counts';
import { Avatar } from './Avatar';
import { Brand } from './Brand';
import { ErrorMessage } from './ErrorMessage';
import { LanguageSwitch } from './LanguageSwitch';
import { caseIcons } from './case-icons';

function QueueLink({ kind }: { kind: CaseKind }): ReactNode {
  const { t } = useTranslation();
  const count = useWaitingCounts()?.[kind] ?? 0;
  const Icon = caseIcons[kind];
  return (
    <NavLink to={`/${kind}s`}>
      <Icon />
      {t(`${kind}.queueTitle`)}
      {count > 0 && <span className="count">{count}</span>}
    </NavLink>
  );
}

export function Sidebar({ agent }: { agent: Schemas['Agent'] }): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <header className="sidebar">
      <Brand />
      <nav>
        <QueueLink kind="verification" />
        <QueueLink kind="dispute" />
        <QueueLink kind="report" />
        <NavLink to="/audit-log">
          <ScrollText />
          {t('audit.title')}
        </NavLink>
      </nav>
      <ErrorMessage error={signOut.error} />
      <LanguageSwitch />
      <div className="identity">
        <Avatar name={agent.displayName} />
        <strong>{agent.displayName ?? t('person.agent')}</strong>
        <button
          className="icon-button"
          aria-label={t('navigation.signOut')}
          title={t('navigation.signOut')}
          onClick={() => signOut.mutate()}
        >
          <LogOut />
        </button>
      </div>
    </header>
  );
}
