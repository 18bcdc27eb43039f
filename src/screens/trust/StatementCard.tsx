import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { PhotoStrip } from '../../components/PhotoStrip';
import { Text } from '../../components/Text';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { Dispute } from '../../hooks/useDisputes';
import { useFormatters } from '../../hooks/useFormatters';
import type { Statement } from './disputeStatements';

interface StatementCardProps {
  statement: Statement;
  dispute: Dispute;
}

export function StatementCard({ statement, dispute }: StatementCardProps): ReactElement {
  const { t } = useTranslation(['trust', 'common']);
  const { formatDateTime } = useFormatters();
  const user = useCurrentUser();
  const isOwn = statement.actorRole === dispute.viewerRole;
  const otherPartyLabel = dispute.otherPartyName ?? t('common:deletedUser');
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Avatar name={isOwn ? user.displayName : dispute.otherPartyName} size="small" />
        <View className="flex-1">
          <Text weight="semibold">{isOwn ? t('dispute.you') : otherPartyLabel}</Text>
          <Text variant="caption" color="secondary">
            {t(`dispute.party.${statement.actorRole}`)} · {formatDateTime(statement.createdAt)}
          </Text>
        </View>
      </View>
      <Text selectable color={statement.text ? 'text' : 'secondary'}>
        {statement.text ?? t('dispute.erasedText')}
      </Text>
      <PhotoStrip photoIds={statement.photos} />
    </Card>
  );
}
