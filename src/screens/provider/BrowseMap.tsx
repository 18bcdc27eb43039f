import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADII_IN_VIEW, type MapPin } from '../../adapters/map';
import { Button } from '../../components/Button';
import { Pill } from '../../components/Pill';
import { useAdapters } from '../../contexts/AdaptersContext';
import type { BrowseArea, BrowseNeed, BrowseQuery } from '../../hooks/useBrowse';
import { useFormatters } from '../../hooks/useFormatters';
import { getPageItems } from '../../hooks/usePagedQuery';
import { groupByPin, type PinGroup } from './groupByPin';
import { PinCard } from './PinCard';

interface BrowseMapProps {
  query: BrowseQuery;
  area: BrowseArea;
  empty: ReactElement;
}

export function BrowseMap({ query, area, empty }: BrowseMapProps): ReactElement {
  const { t } = useTranslation('provider');
  const { formatMoney } = useFormatters();
  const { Map } = useAdapters();
  const { width } = useWindowDimensions();
  const [kmPerPoint, setKmPerPoint] = useState((area.radiusKm * RADII_IN_VIEW) / width);
  const [selectedNeedId, setSelectedNeedId] = useState<string | null>(null);

  // Highest budget first, so that a shared pin shows the best of its needs.
  const needs = getPageItems(query.data).sort((a, b) => b.budgetCents - a.budgetCents);
  const groups = groupByPin(needs, kmPerPoint);
  const selectedNeed = needs.find((need) => need.id === selectedNeedId);
  const selectedGroup = selectedNeed && groups.find((group) => group.includes(selectedNeed));

  function createPin(group: PinGroup<BrowseNeed>): MapPin {
    const [{ id, lat, lng, title, budgetCents }] = group;
    const amount = formatMoney(budgetCents);
    return {
      id,
      lat,
      lng,
      label: amount,
      count: group.length,
      accessibilityLabel: t('map.pin', { count: group.length, title, amount }),
      isSelected: group === selectedGroup,
    };
  }

  return (
    <View className="flex-1 justify-between">
      <Map
        accessibilityLabel={t('map.label')}
        center={area}
        radiusKm={area.radiusKm}
        pins={groups.map(createPin)}
        onSelectPin={setSelectedNeedId}
        onScaleChange={setKmPerPoint}
      />
      <View className="items-center p-3" style={styles.overlay}>
        {query.hasNextPage ? (
          <Button
            size="small"
            label={t('map.loadMore')}
            isLoading={query.isFetchingNextPage}
            onPress={() => void query.fetchNextPage()}
          />
        ) : (
          <Pill label={t('map.hint')} />
        )}
      </View>
      {/* The bottom padding keeps Google's logo in view, as its terms require. */}
      <View className="gap-2 px-4 pb-9" style={styles.overlay}>
        {needs.length === 0 && empty}
        {selectedGroup && (
          <PinCard
            needs={selectedGroup}
            selectedNeed={selectedNeed}
            onSelectNeed={setSelectedNeedId}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { pointerEvents: 'box-none' } });
