import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { CategoryGrid } from '../../components/CategoryGrid';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { TabHeader } from '../../components/TabHeader';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useMyNeeds, type MyNeed } from '../../hooks/useNeeds';
import { useNow } from '../../hooks/useNow';
import { getPageItems } from '../../hooks/usePagedQuery';
import type { Tone } from '../../theme/tones';
import { getGreetingName } from '../../utils/greetingName';
import { NotificationBell } from '../notifications/NotificationBell';
import { MyNeedCard } from './MyNeedCard';

const MORNING_START_HOUR = 5;
const AFTERNOON_START_HOUR = 13;

const groupTones: Record<MyNeed['group'], Tone> = {
  waiting: 'warning',
  open: 'primary',
  in_progress: 'primary',
  finished: 'neutral',
};

interface NeedListRow {
  type: 'header' | 'need';
  /** For a header, the first need of its group. */
  need: MyNeed;
}

function createRows(needs: MyNeed[]): NeedListRow[] {
  return needs.flatMap((need, index): NeedListRow[] => {
    const row: NeedListRow = { type: 'need', need };
    return need.group === needs[index - 1]?.group ? [row] : [{ type: 'header', need }, row];
  });
}

function GroupHeader({ need: { group, groupSize } }: { need: MyNeed }): ReactElement {
  const { t } = useTranslation('needs');
  return (
    <SectionHeader title={t(`list.group.${group}`)} count={groupSize} tone={groupTones[group]} />
  );
}

function renderRow({ item: { type, need } }: { item: NeedListRow }): ReactElement {
  return type === 'header' ? <GroupHeader need={need} /> : <MyNeedCard need={need} />;
}

export function MyNeedsScreen(): ReactElement {
  const { t, i18n } = useTranslation('needs');
  const navigation = useNavigation();
  const user = useCurrentUser();
  const query = useMyNeeds();
  const rows = useMemo(() => createRows(getPageItems(query.data)), [query.data]);
  const hour = useNow().getHours();
  const dayPart = hour >= MORNING_START_HOUR && hour < AFTERNOON_START_HOUR ? 'morning' : 'evening';
  const name = getGreetingName(user.displayName ?? '', i18n.language);

  return (
    <Screen
      header={
        <TabHeader
          title={t(`list.greeting.${dayPart}`, { name })}
          subtitle={t('list.prompt')}
          actions={<NotificationBell />}
        />
      }
    >
      <PagedList<NeedListRow>
        query={query}
        items={rows}
        keyExtractor={({ type, need }) => `${type}-${need.id}`}
        getItemType={({ type }) => type}
        renderItem={renderRow}
        header={
          <Card>
            <CategoryGrid onSelect={(category) => navigation.navigate('PostNeed', { category })} />
          </Card>
        }
        empty={
          <EmptyState
            icon={ClipboardList}
            title={t('list.empty.title')}
            message={t('list.empty.message')}
            action={{
              label: t('list.empty.action'),
              onPress: () => navigation.navigate('PostNeed'),
            }}
          />
        }
      />
    </Screen>
  );
}
