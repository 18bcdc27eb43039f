import { act, screen, waitFor } from '@testing-library/react-native';

import { addGalleryPhoto } from '../../../test/addGalleryPhoto';
import { createFakeApi } from '../../../test/fakeApi';
import { createInterruptedPhotoSource } from '../../../test/interruptedPhotoSource';
import { pressButton } from '../../../test/pressButton';
import { renderScreen, type RenderResult } from '../../../test/renderScreen';
import type { Adapters } from '../../adapters/adapters';
import type { Verification } from '../../hooks/useVerification';
import { VerificationScreen } from './VerificationScreen';

const unverified: Verification = { status: 'none', hasProviderProfile: true, submission: null };
const submission = {
  idPhoto: 'old-id-photo',
  certificatePhotos: ['certificate-1'],
  isRevoked: false,
  reason: null,
  createdAt: '2026-01-10T10:00:00.000Z',
  decidedAt: null,
};

function renderVerification(
  fields: Partial<Verification> = {},
  adapters: Partial<Adapters> = {},
): Promise<RenderResult> {
  const api = createFakeApi();
  api.on('get', '/me/verification', { ...unverified, ...fields });
  api.on('post', '/photos', { id: 'id-photo' });
  api.on('post', '/me/verification', () => {
    const pending: Verification = { ...unverified, status: 'pending', submission };
    api.on('get', '/me/verification', pending);
    return pending;
  });
  return renderScreen(VerificationScreen, { name: 'Verification', api, adapters });
}

async function submitIdPhoto(): Promise<void> {
  await addGalleryPhoto('ID card or passport');
  await waitFor(() =>
    expect(screen.queryByLabelText(/^Add a photo: ID card/)).not.toBeOnTheScreen(),
  );
  await pressButton('Send for review');
}

it('warns that sending locks the name', async () => {
  await renderVerification();

  expect(await screen.findByText(/Sending the ID locks it/)).toBeOnTheScreen();
});

it('offers to change the name before sending', async () => {
  const { getCurrentRoute } = await renderVerification();

  await pressButton('Change the name');

  expect(getCurrentRoute()?.name).toBe('EditAccount');
});

it('requires an ID photo', async () => {
  await renderVerification();

  await pressButton('Send for review');

  expect(await screen.findByText('Add a photo of your ID.')).toBeOnTheScreen();
});

it('shows the pending status after the documents are sent', async () => {
  await renderVerification();

  await submitIdPhoto();

  expect(await screen.findByText('We are checking your documents')).toBeOnTheScreen();
});

it('keeps an uploaded photo across a restart', async () => {
  await renderVerification();
  await addGalleryPhoto('ID card or passport');
  await screen.findByRole('button', { name: 'Remove photo 1' });
  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Send for review' })).toBeEnabled(),
  );
  await act(async () => screen.unmount());

  await renderVerification();

  expect(await screen.findByRole('button', { name: 'Remove photo 1' })).toBeOnTheScreen();
});

it('does not recover an interrupted certificate photo as the ID photo', async () => {
  const photoSource = createInterruptedPhotoSource(['certificate']);
  await renderVerification({}, { photoSource });
  await addGalleryPhoto('Certificates (optional)');
  await waitFor(() => expect(photoSource.pickPhotos).toHaveBeenCalled());
  await screen.unmountAsync();

  await renderVerification({}, { photoSource });

  await screen.findByRole('button', { name: 'Remove photo 1' });
  expect(screen.getByLabelText(/^Add a photo: ID card/)).toBeOnTheScreen();
});

it('holds the submission back after a failed upload', async () => {
  const { api } = await renderVerification();
  api.drop('post', '/photos');

  await addGalleryPhoto('ID card or passport');

  expect(await screen.findByText(/A photo was not uploaded/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send for review' })).toBeDisabled();
});

it('shows the reason for a rejection', async () => {
  const reason = 'The photo is blurred.';
  await renderVerification({ status: 'rejected', submission: { ...submission, reason } });

  expect(await screen.findByText(reason)).toBeOnTheScreen();
});

it('keeps the certificates for a new submission', async () => {
  const { api } = await renderVerification({ status: 'rejected', submission });

  await submitIdPhoto();

  await screen.findByText('We are checking your documents');
  expect(api.getRequests('post', '/me/verification')[0]?.body).toEqual({
    idPhoto: 'id-photo',
    certificatePhotos: ['certificate-1'],
  });
});

it('tells a revocation from a rejection', async () => {
  await renderVerification({ status: 'rejected', submission: { ...submission, isRevoked: true } });

  expect(await screen.findByText('Your verification was revoked')).toBeOnTheScreen();
});

it('leads a verified provider to the jobs', async () => {
  const { getCurrentRoute } = await renderVerification({ status: 'verified', submission });

  await pressButton('Browse jobs');

  expect(getCurrentRoute()?.name).toBe('Home');
});

it('leads a user without a provider profile to its form', async () => {
  const { getCurrentRoute } = await renderVerification({ hasProviderProfile: false });

  await pressButton('Create a professional profile');

  expect(getCurrentRoute()?.name).toBe('ProviderProfileForm');
});
