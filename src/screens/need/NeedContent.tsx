import ImageOff from 'lucide-react-native/icons/image-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconText } from '../../components/IconText';
import { PhotoStrip } from '../../components/PhotoStrip';
import { Text } from '../../components/Text';
import type { NeedDetail } from '../../hooks/useNeeds';

/** A longer title can be cut short in the header, so it is repeated in full. */
const MAX_HEADER_TITLE_LENGTH = 30;

/** The description, photos and address, as far as the viewer may see them. */
export function NeedContent({ need }: { need: NeedDetail }): ReactElement {
  const { t } = useTranslation('needs');
  return (
    <>
      {need.title.length > MAX_HEADER_TITLE_LENGTH && <Text weight="semibold">{need.title}</Text>}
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
