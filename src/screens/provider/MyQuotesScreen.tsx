import { useNavigation } from '@react-navigation/native';
import Gavel from 'lucide-react-native/icons/gavel';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { TabHeader } from '../../components/TabHeader';
import { getPageItems } from '../../hooks/usePagedQuery';
import { useMyQuotes, type OwnQuote } from '../../hooks/useQuotes';
import { NotificationBell } from '../notifications/NotificationBell';
import { OwnQuoteListCard } from './OwnQuoteListCard';

type Row = OwnQuote | OwnQuote['group'];

function insertGroupHeaders(quotes: OwnQuote[]): Row[] {
  return quotes.flatMap((quote, index) =>
    quote.group === quotes[index - 1]?.group ? [quote] : [quote.group, quote],
  );
}

export function MyQuotesScreen(): ReactElement {
  const { t } = useTranslation(['provider', 'common']);
  const navigation = useNavigation();
  const query = useMyQuotes();
  const rows = useMemo(() => insertGroupHeaders(getPageItems(query.data)), [query.data]);

  return (
    <Screen
      header={
        <TabHeader
          title={t('common:tabs.myQuotes')}
          subtitle={t('myQuotes.subtitle')}
          actions={<NotificationBell />}
        />
      }
    >
      <PagedList
        query={query}
        items={rows}
        getItemType={(row) => typeof row}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <SectionHeader title={t(`myQuotes.group.${item}`)} />
          ) : (
            <OwnQuoteListCard quote={item} />
          )
        }
        empty={
          <EmptyState
            icon={Gavel}
            title={t('myQuotes.emptyTitle')}
            message={t('myQuotes.emptyMessage')}
            action={{
              label: t('myQuotes.emptyAction'),
              onPress: () => navigation.navigate('Home', { screen: 'Browse' }),
            }}
          />
        }
      />
    </Screen>
  );
}
