import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { BrowseNeed } from '../../hooks/useBrowse';
import { cardShadow } from '../../theme/shadows';
import { BrowseCard } from './BrowseCard';

interface PinCardProps {
  needs: BrowseNeed[];
  selectedNeed: BrowseNeed;
  onSelectNeed: (needId: string | null) => void;
}

/** The selected need's card, with buttons that step through the other needs of its pin. */
export function PinCard({ needs, selectedNeed, onSelectNeed }: PinCardProps): ReactElement {
  const { t } = useTranslation('provider');
  useAnnouncement(selectedNeed.title);
  const index = needs.indexOf(selectedNeed);
  const selectByOffset = (offset: number): void =>
    onSelectNeed(needs.at((index + offset) % needs.length)?.id ?? null);

  return (
    <View className="gap-2 px-4 pb-3">
      {needs.length > 1 && (
        <View
          className="flex-row items-center self-center rounded-full bg-surface"
          style={cardShadow}
        >
          <IconButton
            icon={ChevronLeft}
            variant="plain"
            label={t('map.previous')}
            onPress={() => selectByOffset(-1)}
          />
          <Text variant="caption" weight="semibold">
            {t('map.position', { number: index + 1, total: needs.length })}
          </Text>
          <IconButton
            icon={ChevronRight}
            variant="plain"
            label={t('map.next')}
            onPress={() => selectByOffset(1)}
          />
        </View>
      )}
      <BrowseCard need={selectedNeed} />
    </View>
  );
}
