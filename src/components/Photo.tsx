import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useIsOnline } from '../hooks/useIsOnline';
import { usePhotoSource, type PhotoSize } from '../hooks/usePhotoSource';
import { useThemeColors } from '../theme/useTheme';
import { Icon } from './Icon';

interface PhotoProps {
  photoId: string;
  size: PhotoSize;
}

function PhotoImage({ photoId, size }: PhotoProps): ReactElement {
  const { t } = useTranslation('photos');
  const source = usePhotoSource(photoId, size);
  const colors = useThemeColors();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  if (status === 'failed') {
    return (
      <View
        accessible
        role="img"
        aria-label={t('unavailable')}
        className="absolute inset-0 items-center justify-center"
      >
        <Icon icon={ImageOff} size={24} color={size === 'full' ? 'white' : 'secondary'} />
      </View>
    );
  }
  return (
    <>
      {size === 'full' && status === 'loading' && (
        <ActivityIndicator color={colors.white} style={StyleSheet.absoluteFill} />
      )}
      <Image
        source={source}
        contentFit={size === 'full' ? 'contain' : 'cover'}
        transition={150}
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
        onLoad={() => setStatus('loaded')}
        onError={() => setStatus('failed')}
      />
    </>
  );
}

/** A stored photo that fills its parent, which also gives it its accessibility label. */
export function Photo({ photoId, size }: PhotoProps): ReactElement {
  // The key loads a failed photo again when the connection returns.
  return <PhotoImage key={`${photoId}:${useIsOnline()}`} photoId={photoId} size={size} />;
}
