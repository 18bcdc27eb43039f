import ImageOff from 'lucide-react-native/icons/image-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconText } from '../../components/IconText';
import { PhotoStrip } from '../../components/PhotoStrip';
import { Text } from '../../components/Text';
import type { NeedDetail } from '../../hooks/useNeeds';

/** The description, photos and address, as far as the viewer may see them. */
export function NeedContent({ need }: { need: NeedDetail }): ReactElement {
  const { t } = useTranslation('needs');
  return (
    <>
      <Text selectable color={need.description ? 'text' : 'secondary'}>
        {need.description || t('detail.removed')}
      </Text>
      {need.photos.length > 0 && <PhotoStrip photoIds={need.photos} />}
      {need.photos.length < need.photoCount && (
        <IconText icon={ImageOff} text={t('detail.hiddenPhotos', { count: need.photoCount })} />
      )}
      {need.addressText !== null && <IconText icon={MapPin} text={need.addressText} />}
    </>
  );
}
