import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

import { pressButton } from './buttons';
import { sendMessage } from './chat';
import { createCompletedNeed, postNeed, type NeedOptions, type QuotedNeed } from './needs';
import { uploadPhoto } from './photos';
import type { Account, TestServer } from './server';
import { openDispute } from './trust';

export const desktopViewport = { width: 1280, height: 800 };

export async function submitSubject(page: Page, subject: string): Promise<void> {
  await page.getByLabel('Another subject').fill(subject);
  await pressButton(page, 'Continue');
}

/** Opens `path` of the back office and signs in, as a new agent unless one is given. */
export async function openBackoffice(
  page: Page,
  server: TestServer,
  path: string,
  agent?: Account,
): Promise<void> {
  const { authSubject } =
    agent ?? (await server.createAccount({ isAgent: true, displayName: 'Δήμητρα Αλεξίου' }));
  await page.goto(`${server.url}/backoffice${path}`);
  await submitSubject(page, authSubject);
  await expect(page.getByRole('navigation')).toBeVisible();
}

export async function confirmDecision(page: Page, label: string, reason?: string): Promise<void> {
  await pressButton(page, label);
  const dialog = page.getByRole('dialog');
  if (reason) await dialog.getByRole('textbox').fill(reason);
  await dialog.getByRole('button', { name: label }).click();
  await expect(dialog).toBeHidden();
}

function createDocumentImage(title: string, name: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800" font-family="sans-serif">
    <rect width="1200" height="800" fill="tan"/>
    <rect x="90" y="80" width="1020" height="640" rx="36" fill="aliceblue"/>
    <text x="150" y="180" font-size="48" font-weight="bold" fill="steelblue">${title}</text>
    <rect x="150" y="250" width="280" height="380" rx="16" fill="lightsteelblue"/>
    <circle cx="290" cy="400" r="74" fill="slategray"/>
    <path d="M170 630a120 130 0 0 1 240 0z" fill="slategray"/>
    <text x="490" y="310" font-size="44">${name}</text>
    <path d="M490 400h480M490 480h360M490 560h420" stroke="lightsteelblue" stroke-width="24"/>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

export async function createApplicant(server: TestServer, displayName: string): Promise<Account> {
  const provider = await server.createProvider({ displayName, provider: { verification: 'none' } });
  const uploadDocument = async (title: string): Promise<string> => {
    const image = new Blob([new Uint8Array(await createDocumentImage(title, displayName))]);
    const body = new FormData();
    body.append('photo', image, 'document.jpg');
    return (await provider.api.post('/photos', { body })).id;
  };
  const idPhoto = await uploadDocument('ΔΕΛΤΙΟ ΤΑΥΤΟΤΗΤΑΣ');
  const certificatePhotos = [await uploadDocument('ΑΔΕΙΑ ΥΔΡΑΥΛΙΚΟΥ')];
  await provider.api.post('/me/verification', { body: { idPhoto, certificatePhotos } });
  return provider;
}

/** A dispute with a statement and a photo from each side. */
export async function createDispute(
  server: TestServer,
  options?: NeedOptions,
): Promise<QuotedNeed & { disputeId: string }> {
  const need = await createCompletedNeed(server, options);
  const disputeId = await openDispute(need.client, need.needId, [await uploadPhoto(need.client)]);
  await need.provider.api.post('/disputes/{id}/replies', {
    path: { id: disputeId },
    body: {
      text: 'Η διαρροή είναι στον παλιό σωλήνα, που δεν ήταν μέσα στην προσφορά.',
      photos: [await uploadPhoto(need.provider, 30)],
    },
  });
  return { ...need, disputeId };
}

export async function exchangeMessages(blankPage: Page, need: QuotedNeed): Promise<void> {
  await sendMessage(blankPage, need, need.client, 'Η τιμή έχει μέσα και τους σωλήνες;');
  await sendMessage(blankPage, need, need.provider, 'Μόνο τα σπιράλ και τη βαλβίδα ασφαλείας.');
}

export async function createReport(
  server: TestServer,
): Promise<{ author: Account; reporter: Account; needId: string; reportId: string }> {
  const author = await server.createAccount({ displayName: 'Κώστας Δρόσος' });
  const reporter = await server.createProvider();
  const needId = await postNeed(author, {
    title: 'Εύκολα χρήματα από το σπίτι',
    description: 'Στείλε 50 € για την εγγραφή σου και θα σου δώσω δουλειές για όλο τον χρόνο.',
    photos: [await uploadPhoto(author)],
  });
  const { id: reportId } = await reporter.api.post('/reports', {
    body: {
      targetType: 'need',
      targetId: needId,
      reason: 'fraud',
      description: 'Ζητάει προκαταβολή.',
    },
  });
  return { author, reporter, needId, reportId };
}
