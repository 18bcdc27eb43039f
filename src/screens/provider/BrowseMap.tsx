import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADII_IN_VIEW, type MapPin } from '../../adapters/map';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useBackButton } from '../../hooks/useBackButton';
import type { BrowseArea, BrowseNeed, BrowseQuery } from '../../hooks/useBrowse';
import { useFormatters } from '../../hooks/useFormatters';
import { getPageItems, loadNextPage } from '../../hooks/usePagedQuery';
import { useWatchedNeeds } from '../../hooks/useWatchedNeeds';
import { groupByPin, type PinGroup } from './groupByPin';
import { PinCard } from './PinCard';

interface BrowseMapProps {
  query: BrowseQuery;
  area: BrowseArea;
}

function MapStatus({ query }: { query: BrowseQuery }): ReactElement {
  const { t } = useTranslation('provider');
  if (query.hasNextPage) {
    return (
      <Button
        size="small"
        label={t('map.loadMore')}
        isLoading={query.isFetchingNextPage}
        onPress={() => void loadNextPage(query)}
      />
    );
  }
  return (
    <View className="rounded-full border border-border bg-surface px-3 py-1">
      <Text variant="micro" color="secondary">
        {t('map.hint')}
      </Text>
    </View>
  );
}

export function BrowseMap({ query, area }: BrowseMapProps): ReactElement {
  const { t } = useTranslation('provider');
  const { formatMoney } = useFormatters();
  const { Map } = useAdapters();
  const { width } = useWindowDimensions();
  const [kmPerPoint, setKmPerPoint] = useState((area.radiusKm * RADII_IN_VIEW) / width);
  const [cardHeight, setCardHeight] = useState(0);
  const [selectedNeedId, setSelectedNeedId] = useState<string | null>(null);

  // Highest budget first, so that a shared pin shows the best of its needs.
  const needs = getPageItems(query.data).sort(
    (first, second) => second.budgetCents - first.budgetCents,
  );
  const groups = groupByPin(needs, kmPerPoint);
  const selectedNeed = needs.find((need) => need.id === selectedNeedId);
  const selectedGroup = selectedNeed && groups.find((group) => group.includes(selectedNeed));
  // Pins show only budgets. The card shows the quotes, which change more often.
  useWatchedNeeds(selectedGroup?.map((need) => need.id) ?? []);
  useBackButton(selectedGroup !== undefined, () => setSelectedNeedId(null));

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
        bottomInset={cardHeight}
        onSelectPin={setSelectedNeedId}
        onScaleChange={setKmPerPoint}
      />
      <View className="items-center p-3" style={styles.overlay}>
        {!selectedGroup && <MapStatus query={query} />}
      </View>
      <View
        style={styles.overlay}
        onLayout={(event) => setCardHeight(event.nativeEvent.layout.height)}
      >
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
