import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { LoadMoreButton } from '../../components/LoadMoreButton';
import { QueryView } from '../../components/QueryView';
import { useDisputeMessages } from '../../hooks/use-disputes';
import { useFormat } from '../../hooks/use-format';

export function ChatCard({ disputeId }: { disputeId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const list = useDisputeMessages(disputeId);
  return (
    <Card title={t('dispute.chat')}>
      <LoadMoreButton list={list} label={t('dispute.earlierMessages')} />
      <QueryView query={list}>
        {(messages) =>
          messages.length === 0 ? (
            <p className="secondary-text">{t('dispute.noMessages')}</p>
          ) : (
            <ol className="chat">
              {messages.toReversed().map(({ id, senderRole, body, isHidden, sentAt }) => (
                <li key={id} data-sender={senderRole}>
                  <p className="user-text">{body || t('case.noText')}</p>
                  <small>
                    {t(`person.${senderRole}`)} · {formatDateTime(sentAt)}
                    {isHidden && ` · ${t('status.content_hidden')}`}
                  </small>
                </li>
              ))}
            </ol>
          )
        }
      </QueryView>
    </Card>
  );
}
