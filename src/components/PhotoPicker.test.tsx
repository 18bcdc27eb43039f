import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useState, type ReactElement } from 'react';

import { createUser } from '../../test/factories';
import { createFakeAdapters } from '../../test/fakeAdapters';
import { createFakeApi } from '../../test/fakeApi';
import { createInterruptedPhotoSource } from '../../test/interruptedPhotoSource';
import {
  renderWithProviders,
  type RenderOptions,
  type RenderResult,
} from '../../test/renderScreen';
import type { PhotoSource } from '../adapters/photos';
import { usePhotoUploads } from '../hooks/usePhotoUploads';
import { PhotoPicker } from './PhotoPicker';

const onChange = jest.fn();

interface PhotoFieldProps {
  fieldId: string;
  initialIds: string[];
}

function PhotoField({ fieldId, initialIds }: PhotoFieldProps): ReactElement {
  const [photoIds, setPhotoIds] = useState(initialIds);
  const uploads = usePhotoUploads({
    fieldId,
    limit: 3,
    photoIds,
    onChange: (ids) => {
      setPhotoIds(ids);
      onChange(ids);
    },
  });
  return <PhotoPicker uploads={uploads} label="Photos" />;
}

interface PickerOptions extends RenderOptions, Partial<PhotoFieldProps> {
  photoSource?: Partial<PhotoSource>;
}

function renderPicker({
  fieldId = 'needPhotos',
  initialIds = [],
  photoSource,
  api = createFakeApi(),
  ...options
}: PickerOptions = {}): Promise<RenderResult> {
  api.setDefault('post', '/photos', () => ({
    id: `photo-${api.getRequests('post', '/photos').length}`,
  }));
  return renderWithProviders(<PhotoField fieldId={fieldId} initialIds={initialIds} />, {
    ...options,
    api,
    adapters: { photoSource: { ...createFakeAdapters().photoSource, ...photoSource } },
  });
}

async function addPhotos(action = 'Choose from gallery'): Promise<void> {
  await userEvent.press(screen.getByRole('button', { name: 'Add a photo: Photos' }));
  await userEvent.press(await screen.findByRole('button', { name: action }));
}

it('uploads the picked photos in order', async () => {
  await renderPicker({
    photoSource: { pickPhotos: async () => ({ status: 'picked', uris: ['a', 'b'] }) },
  });
  await addPhotos();
  await waitFor(() => expect(onChange).toHaveBeenLastCalledWith(['photo-1', 'photo-2']));
});

it('asks the picker only for the free slots', async () => {
  const { adapters } = await renderPicker({ initialIds: ['first'] });
  await addPhotos();
  await waitFor(() => expect(onChange).toHaveBeenCalled());
  expect(adapters.photoSource.pickPhotos).toHaveBeenCalledWith('gallery', 2);
});

it('hides the add button at the limit', async () => {
  await renderPicker({ initialIds: ['first', 'second', 'third'] });
  expect(screen.queryByRole('button', { name: 'Add a photo: Photos' })).toBeNull();
});

it('shows progress while a photo uploads', async () => {
  const api = createFakeApi();
  api.on('post', '/photos', () => new Promise(() => undefined));
  await renderPicker({ api });
  await addPhotos();
  expect(await screen.findByRole('progressbar', { name: 'Uploading photo 1' })).toBeOnTheScreen();
});

it('uploads a failed photo again on request', async () => {
  const api = createFakeApi();
  api.drop('post', '/photos');
  await renderPicker({ api });
  await addPhotos();
  const retryButton = await screen.findByRole('button', { name: 'Upload photo 1 again' });

  api.on('post', '/photos', { id: 'retried' });
  await userEvent.press(retryButton);

  await waitFor(() => expect(onChange).toHaveBeenLastCalledWith(['retried']));
});

it('blocks an upload while offline', async () => {
  const { api } = await renderPicker({ isOnline: false });
  await addPhotos();
  expect(await screen.findByText(/You are offline/)).toBeOnTheScreen();
  expect(api.getRequests('post', '/photos')).toHaveLength(0);
});

it('removes an uploaded photo', async () => {
  await renderPicker({ initialIds: ['first', 'second'] });
  await userEvent.press(screen.getByRole('button', { name: 'Remove photo 1' }));
  expect(onChange).toHaveBeenLastCalledWith(['second']);
});

it('explains a denied camera permission', async () => {
  await renderPicker({ photoSource: { pickPhotos: async () => ({ status: 'denied' }) } });
  await addPhotos('Take a photo');
  expect(await screen.findByText(/no access to the camera/)).toBeOnTheScreen();
});

describe('after Android destroys the activity during a pick', () => {
  async function interruptPick(options: PickerOptions): Promise<void> {
    const { adapters } = await renderPicker(options);
    await addPhotos();
    await waitFor(() => expect(adapters.photoSource.pickPhotos).toHaveBeenCalled());
    await screen.unmountAsync();
  }

  /** Flushes the field's effects, so that a recovered photo's upload would have started. */
  async function renderSettledPicker(options: PickerOptions): Promise<RenderResult> {
    const result = await renderPicker(options);
    await act(async () => undefined);
    return result;
  }

  it('uploads the photo in the field that asked for it', async () => {
    const photoSource = createInterruptedPhotoSource(['id-card']);
    await interruptPick({ fieldId: 'idPhoto', photoSource });

    await renderPicker({ fieldId: 'idPhoto', photoSource });

    await waitFor(() => expect(onChange).toHaveBeenLastCalledWith(['photo-1']));
  });

  it('gives another field nothing', async () => {
    const photoSource = createInterruptedPhotoSource(['id-card']);
    await interruptPick({ fieldId: 'idPhoto', photoSource });

    const { api } = await renderSettledPicker({ fieldId: 'needPhotos', photoSource });

    expect(api.getRequests('post', '/photos')).toHaveLength(0);
  });

  it("gives another user's field nothing", async () => {
    const photoSource = createInterruptedPhotoSource(['id-card']);
    await interruptPick({ fieldId: 'idPhoto', photoSource });

    const user = createUser({ id: 'nikos' });
    const { api } = await renderSettledPicker({ fieldId: 'idPhoto', photoSource, user });

    expect(api.getRequests('post', '/photos')).toHaveLength(0);
  });

  it('keeps the photo for its field while another field is open', async () => {
    const photoSource = createInterruptedPhotoSource(['id-card']);
    await interruptPick({ fieldId: 'idPhoto', photoSource });
    await renderSettledPicker({ fieldId: 'needPhotos', photoSource });
    await screen.unmountAsync();

    const { api } = await renderPicker({ fieldId: 'idPhoto', photoSource });

    await waitFor(() => expect(api.getRequests('post', '/photos')).toHaveLength(1));
  });

  it('gives nothing to another field whose own pick is interrupted and cancelled', async () => {
    const photoSource = createInterruptedPhotoSource(['id-card']);
    await interruptPick({ fieldId: 'idPhoto', photoSource });
    const pickWithoutResult = jest.fn(() => new Promise<never>(() => undefined));
    await interruptPick({
      fieldId: 'needPhotos',
      photoSource: { ...photoSource, pickPhotos: pickWithoutResult },
    });

    const { api } = await renderSettledPicker({ fieldId: 'needPhotos', photoSource });

    expect(api.getRequests('post', '/photos')).toHaveLength(0);
  });
});
