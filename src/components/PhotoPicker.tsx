import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import type { PhotoUploads } from '../hooks/usePhotoUploads';
import { ActionSheet } from './ActionSheet';
import { Button } from './Button';
import { FieldError } from './FieldError';
import { Photo } from './Photo';
import { AddTile, RemovableTile, UploadStatus } from './PhotoPickerTiles';
import { Text } from './Text';

interface PhotoPickerProps {
  uploads: PhotoUploads;
  label: string;
  hint?: string;
  error?: string;
}

export function PhotoPicker({ uploads, label, hint, error }: PhotoPickerProps): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { limit, photoIds, pendingPhotos, pickError } = uploads;
  const photoCount = photoIds.length + pendingPhotos.length;
  const uploadError = pendingPhotos.find((photo) => photo.errorMessage !== null)?.errorMessage;

  return (
    <View className="gap-2">
      <View className="flex-row items-center justify-between gap-3">
        <Text weight="semibold" className="flex-1">
          {label}
        </Text>
        {limit > 1 && (
          <Text variant="caption" color="secondary">
            {photoCount} / {limit}
          </Text>
        )}
      </View>
      {hint !== undefined && (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        {photoIds.map((photoId, index) => (
          <RemovableTile
            key={photoId}
            number={index + 1}
            onRemove={() => uploads.removePhoto(photoId)}
          >
            <Photo photoId={photoId} size="thumbnail" />
          </RemovableTile>
        ))}
        {pendingPhotos.map((photo, index) => {
          const number = photoIds.length + index + 1;
          return (
            <RemovableTile
              key={photo.uri}
              number={number}
              onRemove={() => uploads.cancelUpload(photo.uri)}
            >
              <UploadStatus
                photo={photo}
                number={number}
                onRetry={() => uploads.retryUpload(photo.uri)}
              />
            </RemovableTile>
          );
        })}
        {photoCount < limit && (
          <AddTile
            accessibilityLabel={t('addTo', { label })}
            isBusy={uploads.isPicking}
            onPress={() => setIsSheetVisible(true)}
          />
        )}
      </View>
      <FieldError message={pickError ? t(`pickError.${pickError}`) : (uploadError ?? error)} />
      {pickError === 'denied' && (
        <Button
          label={t('common:action.openSettings')}
          variant="secondary"
          size="small"
          onPress={() => void Linking.openSettings()}
        />
      )}
      <ActionSheet
        isVisible={isSheetVisible}
        title={t('sheetTitle')}
        actions={[
          { label: t('camera'), icon: Camera, onPress: () => void uploads.addPhotos('camera') },
          { label: t('gallery'), icon: Images, onPress: () => void uploads.addPhotos('gallery') },
        ]}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}
