import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconText } from '../../components/IconText';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { useToast } from '../../contexts/ToastContext';
import { useBlocks, useDeleteBlock, type Block } from '../../hooks/useBlocks';
import { useFormatters } from '../../hooks/useFormatters';

const BlockRow = memo(function BlockRow({ block }: { block: Block }): ReactElement {
  const { t } = useTranslation('trust');
  const { formatDate } = useFormatters();
  const showToast = useToast();
  const deleteBlock = useDeleteBlock(() => showToast(t('blockedUsers.unblocked')));
  const name = block.displayName ?? t('blockedUsers.unnamed');
  return (
    <Card className="flex-row items-center">
      <Avatar name={name} />
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" color="secondary">
          {t('blockedUsers.since', { date: formatDate(block.createdAt) })}
        </Text>
      </View>
      <Button
        variant="secondary"
        size="small"
        label={t('blockedUsers.unblock')}
        accessibilityLabel={t('blockedUsers.unblockLabel', { name })}
        // The list recycles rows, so the pending request may belong to another user.
        isLoading={deleteBlock.isPending && deleteBlock.variables === block.userId}
        onPress={() => deleteBlock.mutate(block.userId)}
      />
    </Card>
  );
});

export function BlockedUsersScreen(): ReactElement {
  const { t } = useTranslation('trust');
  const query = useBlocks();
  return (
    <Screen header={<StackHeader title={t('blockedUsers.title')} />}>
      <PagedList
        query={query}
        keyExtractor={(block) => block.userId}
        renderItem={({ item }) => <BlockRow block={item} />}
        footer={
          query.data?.pages[0]?.items.length ? (
            <IconText icon={Info} text={t('blockedUsers.hint')} className="px-1" />
          ) : undefined
        }
        empty={
          <EmptyState
            icon={ShieldCheck}
            title={t('blockedUsers.empty.title')}
            message={t('blockedUsers.empty.message')}
          />
        }
      />
    </Screen>
  );
}
