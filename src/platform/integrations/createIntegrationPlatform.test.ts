import { Directory } from 'expo-file-system';
import { appleMusicModule } from '../../../modules/apple-music/src/AppleMusicModule';
import { placeSearchModule } from '../../../modules/place-search/src/PlaceSearchModule';
import { smartHomeModule } from '../../../modules/smart-home/src/SmartHomeModule';
import { createIntegrationPlatform } from './createIntegrationPlatform';

jest.mock('expo-calendar', () => ({}));
jest.mock('expo-contacts', () => ({ ContactField: {} }));
jest.mock('expo-file-system', () => ({ Directory: jest.fn() }));
jest.mock('../../../modules/directory-bookmarks/src/DirectoryBookmarksModule', () => ({
  directoryBookmarksModule: null,
}));
jest.mock('../../../modules/apple-music/src/AppleMusicModule', () => ({
  appleMusicModule: { playMusic: jest.fn() },
}));
jest.mock('../../../modules/place-search/src/PlaceSearchModule', () => ({
  placeSearchModule: { searchPlaces: jest.fn() },
}));
jest.mock('../../../modules/smart-home/src/SmartHomeModule', () => ({
  smartHomeModule: { runScene: jest.fn() },
}));

function openDirectory(members: object) {
  const directory = { name: 'Notes', uri: 'content://tree', exists: true, ...members };
  jest.mocked(Directory).mockReturnValue(directory as never);
  return createIntegrationPlatform().directoryAccess.openDirectory(directory.uri);
}

test('passes latitude before longitude to the place search', async () => {
  await createIntegrationPlatform().placeSearch!.searchPlaces('cafe', {
    latitude: 45,
    longitude: -122,
  });

  expect(placeSearchModule!.searchPlaces).toHaveBeenCalledWith('cafe', 45, -122);
});

test('plays through Apple Music where its module is linked', async () => {
  await createIntegrationPlatform().music.playMusic('Blue', 'album');

  expect(appleMusicModule!.playMusic).toHaveBeenCalledWith('Blue', 'album');
});

test('runs a scene through the HomeKit module', async () => {
  await createIntegrationPlatform().smartHome!.runScene('evening');

  expect(smartHomeModule!.runScene).toHaveBeenCalledWith('evening');
});

test('lists a file under its name and not its Android document id', async () => {
  const file = { name: 'primary:Notes/list.txt', uri: 'content://tree/list', size: 5 };
  const directory = await openDirectory({ list: () => [file] });

  expect(await directory!.listEntries()).toMatchObject([
    { kind: 'file', name: 'list.txt', sizeBytes: 5 },
  ]);
});

test('writes the bytes of a new file', async () => {
  const write = jest.fn();
  const directory = await openDirectory({ createFile: () => ({ write }) });

  await directory!.createFile('list.txt', 'text/plain', new Uint8Array([1, 2]));

  expect(write).toHaveBeenCalledWith(new Uint8Array([1, 2]));
});
