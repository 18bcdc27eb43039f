import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Photo } from './Photo';

/** Thumbnails that open the photo viewer. */
export function PhotoStrip({ photoIds }: { photoIds: string[] }): ReactElement | null {
  const { t } = useTranslation('photos');
  const navigation = useNavigation();

  if (photoIds.length === 0) {
    return null;
  }
  return (
    <View className="flex-row flex-wrap gap-2">
      {photoIds.map((photoId, index) => (
        <Pressable
          key={photoId}
          role="button"
          aria-label={t('position', { number: index + 1, total: photoIds.length })}
          className="h-20 w-20 overflow-hidden rounded-control bg-background active:opacity-70"
          onPress={() => navigation.navigate('PhotoViewer', { photoIds, index })}
        >
          <Photo photoId={photoId} size="thumbnail" />
        </Pressable>
      ))}
    </View>
  );
}
