import { onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';

import type { PhotoOrigin } from '../adapters/photos';
import { useAdapters } from '../contexts/AdaptersContext';
import { useApi } from '../contexts/ApiContext';
import { ApiError } from '../services/apiError';
import { useErrorMessage } from './useErrorMessage';
import { useFieldPhotoSource } from './useFieldPhotoSource';

interface PhotoUploadsOptions {
  /** Unique to the field and to what its form edits, and the same after a restart. */
  fieldId: string;
  limit: number;
  /** The ids of the uploaded photos. The form owns them, so that a draft can keep them. */
  photoIds: string[];
  onChange: (photoIds: string[]) => void;
}

export interface PendingPhoto {
  uri: string;
  /** The uploaded fraction, from 0 to 1. */
  progress: number;
  errorMessage: string | null;
}

export interface PhotoUploads {
  limit: number;
  photoIds: string[];
  pendingPhotos: PendingPhoto[];
  /** True while a photo is being picked, compressed or sent. */
  isUploading: boolean;
  isPicking: boolean;
  hasFailed: boolean;
  pickError: 'denied' | 'failed' | null;
  addPhotos: (origin: PhotoOrigin) => Promise<void>;
  retryUpload: (uri: string) => void;
  cancelUpload: (uri: string) => void;
  removePhoto: (photoId: string) => void;
}

const uploadTimeoutMs = 120_000;

export function usePhotoUploads({
  fieldId,
  limit,
  photoIds,
  onChange,
}: PhotoUploadsOptions): PhotoUploads {
  const api = useApi();
  const { createPhotoForm } = useAdapters();
  const photoSource = useFieldPhotoSource(fieldId);
  const getErrorMessage = useErrorMessage();
  const [pendingPhotos, setPendingPhotos] = useState<PendingPhoto[]>([]);
  const [pickStatus, setPickStatus] = useState<'idle' | 'picking' | 'denied' | 'failed'>('idle');
  const freeSlotCount = limit - photoIds.length - pendingPhotos.length;

  // An upload finishes several renders after it starts, and must append to the ids of that time.
  const latestField = useRef({ photoIds, onChange });
  useLayoutEffect(() => {
    latestField.current = { photoIds, onChange };
  });

  function enqueuePhotos(uris: string[]): void {
    const photos = uris
      .slice(0, freeSlotCount)
      .map((uri) => ({ uri, progress: 0, errorMessage: null }));
    setPendingPhotos((current) => [...current, ...photos]);
  }

  function updatePendingPhoto(uri: string, changes: Partial<PendingPhoto>): void {
    setPendingPhotos((current) =>
      current.map((photo) => (photo.uri === uri ? { ...photo, ...changes } : photo)),
    );
  }

  function removePendingPhoto(uri: string): void {
    setPendingPhotos((current) => current.filter((photo) => photo.uri !== uri));
  }

  async function addPhotos(origin: PhotoOrigin): Promise<void> {
    setPickStatus('picking');
    try {
      const result = await photoSource.pickPhotos(origin, freeSlotCount);
      if (result.status === 'picked') {
        enqueuePhotos(result.uris);
      }
      setPickStatus(result.status === 'denied' ? 'denied' : 'idle');
    } catch {
      setPickStatus('failed');
    }
  }

  async function uploadPhoto(uri: string, signal: AbortSignal): Promise<{ id: string }> {
    if (!onlineManager.isOnline()) {
      throw new ApiError({ code: 'offline' });
    }
    return api.post('/photos', {
      body: await createPhotoForm(uri),
      signal,
      timeoutMs: uploadTimeoutMs,
      onUploadProgress: (progress) => updatePendingPhoto(uri, { progress }),
    });
  }

  const startUpload = useEffectEvent((uri: string, signal: AbortSignal): void => {
    uploadPhoto(uri, signal).then(
      ({ id }) => {
        removePendingPhoto(uri);
        latestField.current.onChange([...latestField.current.photoIds, id]);
      },
      (error: unknown) => {
        if (!signal.aborted) {
          updatePendingPhoto(uri, { errorMessage: getErrorMessage(error) });
        }
      },
    );
  });

  // One upload at a time keeps the order of the photos and suits a weak signal.
  const nextUri = pendingPhotos.find((photo) => photo.errorMessage === null)?.uri;
  useEffect(() => {
    if (nextUri === undefined) {
      return undefined;
    }
    const controller = new AbortController();
    startUpload(nextUri, controller.signal);
    return () => controller.abort();
  }, [nextUri]);

  const enqueueRecoveredPhotos = useEffectEvent(enqueuePhotos);
  useEffect(() => {
    photoSource.getPendingPhotos().then(
      (uris) => uris.length > 0 && enqueueRecoveredPhotos(uris),
      () => setPickStatus('failed'),
    );
  }, [photoSource]);

  return {
    limit,
    photoIds,
    pendingPhotos,
    isUploading: nextUri !== undefined || pickStatus === 'picking',
    isPicking: pickStatus === 'picking',
    hasFailed: pendingPhotos.some((photo) => photo.errorMessage !== null),
    pickError: pickStatus === 'denied' || pickStatus === 'failed' ? pickStatus : null,
    addPhotos,
    // A retried photo goes to the end of the queue, so it interrupts no running upload.
    retryUpload: (uri) =>
      setPendingPhotos((current) => [
        ...current.filter((photo) => photo.uri !== uri),
        { uri, progress: 0, errorMessage: null },
      ]),
    cancelUpload: removePendingPhoto,
    removePhoto: (photoId) => onChange(photoIds.filter((id) => id !== photoId)),
  };
}
