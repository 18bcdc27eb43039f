import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import type { PendingPhoto } from '../hooks/usePhotoUploads';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

interface RemovableTileProps {
  /** The photo's position in the picker, from 1. */
  number: number;
  onRemove: () => void;
  children: ReactNode;
}

export function RemovableTile({ number, onRemove, children }: RemovableTileProps): ReactElement {
  const { t } = useTranslation('photos');

  return (
    <View className="h-20 w-20 overflow-hidden rounded-control bg-background">
      {children}
      <Pressable
        role="button"
        aria-label={t('remove', { number })}
        className="absolute right-0 top-0 h-11 w-11 items-end p-1 active:opacity-70"
        onPress={onRemove}
      >
        <View className="h-6 w-6 items-center justify-center rounded-full bg-surface">
          <Icon icon={X} size={14} color="text" />
        </View>
      </Pressable>
    </View>
  );
}

interface UploadStatusProps {
  photo: PendingPhoto;
  number: number;
  onRetry: () => void;
}

export function UploadStatus({ photo, number, onRetry }: UploadStatusProps): ReactElement {
  const { t } = useTranslation('photos');
  const percent = Math.round(photo.progress * 100);

  return (
    <>
      <Image source={photo.uri} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      {photo.errorMessage === null ? (
        <View
          accessible
          role="progressbar"
          aria-label={t('uploading', { number })}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          className="flex-1 justify-end gap-2.5 bg-scrim p-2"
        >
          <Spinner color="white" />
          <View className="h-1.5 overflow-hidden rounded-full bg-overlay">
            <View className="h-full bg-white" style={{ width: `${percent}%` }} />
          </View>
        </View>
      ) : (
        <Pressable
          role="button"
          aria-label={t('retry', { number })}
          className="flex-1 items-start justify-end bg-scrim p-1.5 active:opacity-70"
          onPress={onRetry}
        >
          <View className="h-9 w-9 items-center justify-center rounded-full bg-dangerFill">
            <Icon icon={RotateCw} size={18} color="white" />
          </View>
        </Pressable>
      )}
    </>
  );
}

interface AddTileProps {
  accessibilityLabel: string;
  isBusy: boolean;
  onPress: () => void;
}

export function AddTile({ accessibilityLabel, isBusy, onPress }: AddTileProps): ReactElement {
  const { t } = useTranslation('photos');

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isBusy}
      className="h-20 w-20 items-center justify-center gap-1 rounded-control border border-dashed border-accent bg-primaryTint active:opacity-70"
      onPress={onPress}
    >
      {isBusy ? <Spinner /> : <Icon icon={Camera} size={22} color="accent" />}
      <Text variant="micro" color="accent" weight="semibold" numberOfLines={1} adjustsFontSizeToFit>
        {t('add')}
      </Text>
    </Pressable>
  );
}
