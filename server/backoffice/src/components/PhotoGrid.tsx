import { X } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getPhotoUrl } from '../api/client';
import { Dialog } from './Dialog';
import { PhotoViewer } from './PhotoViewer';

export function PhotoGrid({ photoIds }: { photoIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const [openPhotoId, setOpenPhotoId] = useState<string>();
  if (photoIds.length === 0) return null;

  const getLabel = (photoId: string): string =>
    t('photos.numbered', { number: photoIds.indexOf(photoId) + 1 });
  const closeDialog = (): void => setOpenPhotoId(undefined);

  return (
    <div className="photo-grid">
      {photoIds.map((photoId) => (
        <button key={photoId} className="thumbnail" onClick={() => setOpenPhotoId(photoId)}>
          <img src={getPhotoUrl(photoId, 'thumbnail')} alt={getLabel(photoId)} />
        </button>
      ))}
      {openPhotoId && (
        <Dialog className="photo-dialog" label={getLabel(openPhotoId)} onClose={closeDialog}>
          <div className="card-header">
            <h2>{getLabel(openPhotoId)}</h2>
            <button className="icon-button" aria-label={t('photos.close')} onClick={closeDialog}>
              <X />
            </button>
          </div>
          <PhotoViewer photoId={openPhotoId} label={getLabel(openPhotoId)} />
        </Dialog>
      )}
    </div>
  );
}
