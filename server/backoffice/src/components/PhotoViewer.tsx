import { ImageOff, RotateCw, ZoomIn, ZoomOut } from 'lucide-react';
import { type ReactNode, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getPhotoUrl } from '../api/client';
import { EmptyState } from './EmptyState';

export function PhotoViewer({ photoId, label }: { photoId: string; label: string }): ReactNode {
  const { t } = useTranslation();
  const [quarterTurns, setQuarterTurns] = useState(0);
  const [isZoomed, setIsZoomed] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  // A page reuses an image by its URL even under no-store, which would leave a view unlogged.
  const photoUrl = `${getPhotoUrl(photoId, 'full')}&view=${useId()}`;

  if (hasFailed) {
    return (
      <EmptyState
        icon={ImageOff}
        tone="danger"
        title={t('photos.failed')}
        message={t('states.errorMessage')}
      >
        <button className="button primary" onClick={() => setHasFailed(false)}>
          {t('states.retry')}
        </button>
      </EmptyState>
    );
  }
  return (
    <div className="photo-viewer">
      <div
        className="photo-stage"
        role="group"
        aria-label={label}
        tabIndex={0}
        data-zoomed={isZoomed}
        data-quarter-turns={quarterTurns}
      >
        <div>
          <img src={photoUrl} alt={label} onError={() => setHasFailed(true)} />
        </div>
      </div>
      <div className="photo-tools">
        <button
          className="icon-button"
          aria-label={t('photos.rotate')}
          onClick={() => setQuarterTurns((quarterTurns + 1) % 4)}
        >
          <RotateCw />
        </button>
        <button
          className="icon-button"
          aria-label={t('photos.zoom')}
          aria-pressed={isZoomed}
          onClick={() => setIsZoomed(!isZoomed)}
        >
          {isZoomed ? <ZoomOut /> : <ZoomIn />}
        </button>
      </div>
    </div>
  );
}
