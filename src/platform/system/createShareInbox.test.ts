import {
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
  type ResolvedSharePayload,
  type SharePayload,
} from 'expo-sharing';
import { createShareInbox } from './createShareInbox';

jest.mock('expo-sharing', () => ({
  getSharedPayloads: jest.fn(),
  getResolvedSharedPayloadsAsync: jest.fn(),
}));

function readShare(operatingSystem: 'ios' | 'android', payload: SharePayload) {
  jest.mocked(getSharedPayloads).mockReturnValue([payload]);
  return createShareInbox(operatingSystem).readShare();
}

beforeEach(() => jest.clearAllMocks());

test.each(['ios', 'android'] as const)(
  'reads a link on %s without requesting it',
  async (operatingSystem) => {
    const content = await readShare(operatingSystem, {
      shareType: 'url',
      value: 'https://a.example',
    });

    expect(content).toEqual({ texts: ['https://a.example'], files: [] });
    expect(getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
  },
);

test('decodes a file name on iOS', async () => {
  const content = await readShare('ios', {
    shareType: 'file',
    value: 'file:///group/My%20list.csv',
  });

  expect(content?.files).toMatchObject([{ name: 'My list.csv' }]);
});

test('uses the copy of a content URI on Android', async () => {
  jest
    .mocked(getResolvedSharedPayloadsAsync)
    .mockResolvedValue([
      { contentUri: 'file:/cache/a.pdf', originalName: 'a.pdf' } as ResolvedSharePayload,
    ]);

  const content = await readShare('android', { shareType: 'file', value: 'content://documents/1' });

  expect(content?.files).toMatchObject([{ uri: 'file:/cache/a.pdf', name: 'a.pdf' }]);
});

test('does not read a file URI on Android', async () => {
  const content = await readShare('android', { shareType: 'file', value: 'file:///data/app.db' });

  expect(content?.files).toEqual([]);
});
