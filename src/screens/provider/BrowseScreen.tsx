import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useBrowse, type BrowseFilter } from '../../hooks/useBrowse';
import { useBrowseLocation, type BrowseLocation } from '../../hooks/useBrowseLocation';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { getPageItems } from '../../hooks/usePagedQuery';
import { useOwnProviderProfile, type OwnProviderProfile } from '../../hooks/useProviderProfile';
import { limits } from '../../services/generated/limits';
import { NotificationBell } from '../notifications/NotificationBell';
import { AreaPicker } from './AreaPicker';
import { BrowseEmptyState } from './BrowseEmptyState';
import { BrowseFilters } from './BrowseFilters';
import { BrowseList } from './BrowseList';
import { BrowseMap } from './BrowseMap';
import { LocationPrompt } from './LocationPrompt';
import { VerificationNotice } from './VerificationNotice';

const searchDelayMs = 300;

/** One notice at a time, so that the first needs stay in view. */
function getNotice(
  profile: OwnProviderProfile | undefined,
  location: BrowseLocation,
): ReactElement | null {
  if (profile && profile.verification !== 'verified') {
    return <VerificationNotice status={profile.verification} />;
  }
  return location.status === 'undetermined' ? <LocationPrompt location={location} /> : null;
}

function normalizeSearch(text = ''): string | undefined {
  return [...text.trim()].slice(0, limits.searchLength.max).join('') || undefined;
}

export function BrowseScreen(): ReactElement {
  const { t } = useTranslation('provider');
  const { data: profile } = useOwnProviderProfile();
  const location = useBrowseLocation();
  const [filter, setFilter] = useState<BrowseFilter>({ sort: 'newest' });
  const [isMapVisible, setIsMapVisible] = useState(false);

  const categories = profile?.categories ?? [];
  // The selected category can leave the profile while this screen stays mounted.
  const category = categories.find((value) => value === filter.category);
  const search = useDebouncedValue(normalizeSearch(filter.search), searchDelayMs);
  const query = useBrowse({ sort: filter.sort, category, search }, location.point);
  const area = query.data?.pages[0]?.area;
  const hasNeeds = getPageItems(query.data).length > 0;

  return (
    <Screen
      header={
        <TabHeader
          title={t('browse.title')}
          subtitle={area && <AreaPicker area={area} location={location} />}
          actions={
            <>
              <IconButton
                icon={isMapVisible ? List : MapIcon}
                label={t(isMapVisible ? 'browse.showList' : 'browse.showMap')}
                onPress={() => setIsMapVisible(!isMapVisible)}
              />
              <NotificationBell />
            </>
          }
        >
          <BrowseFilters
            filter={{ ...filter, category }}
            categories={categories}
            onChange={(changes) => setFilter((current) => ({ ...current, ...changes }))}
          />
        </TabHeader>
      }
    >
      {isMapVisible && area && hasNeeds ? (
        <BrowseMap
          // A new area opens a new map, framed on its radius.
          key={[area.lat, area.lng, area.radiusKm].join()}
          query={query}
          area={area}
        />
      ) : (
        <BrowseList
          // A new filter opens a new list, scrolled to its top.
          key={[filter.sort, category, search].join()}
          query={query}
          notice={getNotice(profile, location)}
          empty={
            <BrowseEmptyState
              isFiltered={category !== undefined || search !== undefined}
              onClearFilters={() => setFilter({ sort: filter.sort })}
            />
          }
        />
      )}
    </Screen>
  );
}
