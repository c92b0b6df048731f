import { Contact } from 'expo-contacts';
import { Directory } from 'expo-file-system';
import { createContacts } from './createContacts';
import { createDirectoryAccess } from './createDirectoryAccess';
import { createMusicPlayer } from './createMusicPlayer';
import { createOnDeviceModel } from './createOnDeviceModel';
import { createReminders } from './createReminders';

const mockReminderList = {
  allowsModifications: true,
  createReminder: jest.fn(),
  listReminders: jest.fn(),
};
const mockModelCalls = { generateReply: jest.fn(), cancelReply: jest.fn(), addListener: jest.fn() };
const mockPlayFromSearch = jest.fn(async (_query: string) => undefined);

jest.mock('expo-calendar', () => ({
  EntityTypes: { REMINDER: 'reminder' },
  ReminderStatus: { INCOMPLETE: 'incomplete' },
  getCalendars: async () => [mockReminderList],
}));
jest.mock('expo-contacts', () => ({
  ContactField: {},
  Contact: { getAllDetails: jest.fn(), create: jest.fn() },
}));
jest.mock('expo-file-system', () => ({ Directory: { pickDirectoryAsync: jest.fn() } }));
jest.mock('../../../modules/directory-bookmarks/src/DirectoryBookmarksModule', () => ({
  directoryBookmarksModule: {
    createBookmark: async () => 'bookmark',
    openBookmark: async () => null,
  },
}));
jest.mock('../../../modules/apple-music/src/AppleMusicModule', () => ({ appleMusicModule: null }));
jest.mock('../../../modules/media-control/src/MediaControlModule', () => ({
  mediaControlModule: { playFromSearch: (query: string) => mockPlayFromSearch(query) },
}));
jest.mock('../../../modules/on-device-model/src/OnDeviceModelModule', () => ({
  get onDeviceModelModule() {
    return mockModelCalls;
  },
}));

describe('reminders', () => {
  test('sets an alarm at the due time', async () => {
    await createReminders().createReminder({ title: 'Call', dueAt: 1000 });

    expect(mockReminderList.createReminder).toHaveBeenCalledWith(
      expect.objectContaining({
        dueDate: new Date(1000),
        alarms: [{ absoluteDate: '1970-01-01T00:00:01.000Z' }],
      }),
    );
  });

  test('lists an incomplete reminder without a due date', async () => {
    mockReminderList.listReminders.mockResolvedValue([{ id: 'a', title: 'Call' }]);

    expect(await createReminders().listReminders()).toEqual([
      { id: 'a', title: 'Call', dueAt: null },
    ]);
    expect(mockReminderList.listReminders).toHaveBeenCalledWith(null, null, 'incomplete');
  });
});

describe('contacts', () => {
  test('reads a contact with missing fields', async () => {
    jest
      .mocked(Contact.getAllDetails)
      .mockResolvedValue([{ fullName: 'Maya', phones: [{ number: '555' }, {}] } as never]);

    expect(await createContacts().searchContacts('Maya', 5)).toEqual([
      { name: 'Maya', phones: ['555'], emails: [], addresses: [] },
    ]);
  });

  test('splits the name of a new contact', async () => {
    await createContacts().createContact({ name: 'Ana de Luna' });

    expect(Contact.create).toHaveBeenCalledWith(
      expect.objectContaining({ givenName: 'Ana', familyName: 'de Luna' }),
    );
  });
});

describe('directory access', () => {
  const pickDirectory = jest.mocked(Directory.pickDirectoryAsync);

  test('keeps a bookmark for the picked directory', async () => {
    pickDirectory.mockResolvedValue({ uri: 'file:///Notes/', name: 'Notes' } as Directory);

    expect(await createDirectoryAccess().pickDirectory()).toEqual({
      name: 'Notes',
      reference: 'bookmark',
    });
  });

  test.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
    'returns null for %s',
    async (code) => {
      pickDirectory.mockRejectedValue(Object.assign(new Error('Cancelled'), { code }));

      expect(await createDirectoryAccess().pickDirectory()).toBeNull();
    },
  );

  test('returns null for a revoked bookmark', async () => {
    expect(await createDirectoryAccess().openDirectory('bookmark')).toBeNull();
  });
});

test('plays through a media intent without Apple Music', async () => {
  expect(await createMusicPlayer().playMusic('Blue', 'song')).toBeNull();
  expect(mockPlayFromSearch).toHaveBeenCalledWith('Blue');
});

describe('on-device model', () => {
  const REQUEST = { instructions: '', history: [], prompt: 'Hi' };

  beforeEach(() => {
    mockModelCalls.addListener.mockReset().mockReturnValue({ remove: jest.fn() });
    mockModelCalls.generateReply.mockResolvedValue({ outcome: 'completed', text: 'Hello there' });
  });

  test('reports only the text of its own request', async () => {
    const onText = jest.fn();
    const outcome = createOnDeviceModel()?.generateReply(
      REQUEST,
      onText,
      new AbortController().signal,
    );
    const [, listener] = mockModelCalls.addListener.mock.calls[0];

    listener({ requestId: 2, text: 'Other' });
    listener({ requestId: 1, text: 'Hello' });
    await outcome;

    expect(onText.mock.calls).toEqual([['Hello'], ['Hello there']]);
  });

  test('cancels the native request on abort', async () => {
    const controller = new AbortController();
    const outcome = createOnDeviceModel()?.generateReply(REQUEST, jest.fn(), controller.signal);

    controller.abort();
    await outcome;

    expect(mockModelCalls.cancelReply).toHaveBeenCalledWith(1);
  });
});
