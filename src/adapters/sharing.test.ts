import { shareAsync } from 'expo-sharing';

import { shareNativeJsonFile } from './sharing';

const mockWrite = jest.fn();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directory: string, name: string) => ({
    uri: `${directory}/${name}`,
    create: jest.fn(),
    write: mockWrite,
  })),
}));

it('writes the data as JSON', async () => {
  await shareNativeJsonFile('export.json', { name: 'Ελένη' });
  expect(JSON.parse(mockWrite.mock.calls[0][0])).toEqual({ name: 'Ελένη' });
});

it('opens the share sheet with the file', async () => {
  await shareNativeJsonFile('export.json', {});
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/export.json',
    expect.objectContaining({ mimeType: 'application/json' }),
  );
});

it('rejects when the share sheet cannot open', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Another share request is in progress'));
  await expect(shareNativeJsonFile('export.json', {})).rejects.toThrow('Another share request');
});
