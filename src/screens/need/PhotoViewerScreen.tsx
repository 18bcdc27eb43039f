import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { ScreenStatusBar } from '../../components/ScreenStatusBar';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { ScreenProps } from '../../navigation/types';
import { themeColors } from '../../theme/colors';
import { ZoomablePhoto } from './ZoomablePhoto';

export function PhotoViewerScreen({ route, navigation }: ScreenProps<'PhotoViewer'>): ReactElement {
  const { photoIds, index: initialIndex } = route.params;
  const { t } = useTranslation(['photos', 'common']);
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const pager = useRef<FlatList<string>>(null);
  const [index, setIndex] = useState(initialIndex);
  const [pageHeight, setPageHeight] = useState(width);
  const [isZoomed, setIsZoomed] = useState(false);
  const position = t('position', { number: index + 1, total: photoIds.length });
  useAnnouncement(position);

  return (
    <View
      className="flex-1"
      style={{
        backgroundColor: themeColors.dark.background,
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
      }}
    >
      <ScreenStatusBar style="light" />
      <View className="flex-row items-center gap-3 px-4 py-2">
        <IconButton icon={X} label={t('common:action.close')} onPress={navigation.goBack} />
        <Text role="heading" variant="subheading" color="white" className="flex-1">
          {position}
        </Text>
      </View>
      <FlatList
        className="flex-1"
        ref={pager}
        data={photoIds}
        horizontal
        pagingEnabled
        scrollEnabled={!isZoomed}
        showsHorizontalScrollIndicator={false}
        initialScrollIndex={initialIndex}
        windowSize={3}
        extraData={pageHeight}
        onLayout={({ nativeEvent }) => setPageHeight(nativeEvent.layout.height)}
        keyExtractor={(photoId) => photoId}
        getItemLayout={(_photoIds, itemIndex) => ({
          index: itemIndex,
          length: width,
          offset: width * itemIndex,
        })}
        renderItem={({ item }) => (
          <ZoomablePhoto
            photoId={item}
            width={width}
            height={pageHeight}
            onZoomChange={setIsZoomed}
          />
        )}
        onScroll={({ nativeEvent }) => setIndex(Math.round(nativeEvent.contentOffset.x / width))}
      />
      {photoIds.length > 1 && (
        <View className="flex-row justify-center gap-6 p-4">
          <IconButton
            icon={ChevronLeft}
            label={t('previous')}
            isDisabled={isZoomed || index === 0}
            onPress={() => pager.current?.scrollToIndex({ index: index - 1 })}
          />
          <IconButton
            icon={ChevronRight}
            label={t('next')}
            isDisabled={isZoomed || index === photoIds.length - 1}
            onPress={() => pager.current?.scrollToIndex({ index: index + 1 })}
          />
        </View>
      )}
    </View>
  );
}
