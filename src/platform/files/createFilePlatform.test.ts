import { ImageManipulator } from 'expo-image-manipulator';
import { printToFileAsync } from 'expo-print';
import { createFilePlatform } from './createFilePlatform';

jest.mock('@react-native-documents/viewer', () => ({}));
jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///a.pdf' })),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn(() => ({ bytes: jest.fn(), delete: jest.fn() })),
}));

async function convertImage(width: number, height: number) {
  const saveAsync = jest.fn(async () => ({ uri: 'file:///a.jpg' }));
  const image = { width, height, saveAsync, release: jest.fn() };
  const context = { renderAsync: async () => image, resize: jest.fn(), release: jest.fn() };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  await createFilePlatform().externalFiles.readAsJpeg('file:///a.heic', {
    maxDimension: 2000,
    quality: 0.8,
  });
  return { resize: context.resize, saveAsync };
}

test.each([
  [3024, 4032, [[{ height: 2000 }]]],
  [4032, 3024, [[{ width: 2000 }]]],
  [800, 600, []],
])('limits the longer side of a %i by %i image', async (width, height, expectedCalls) => {
  expect((await convertImage(width, height)).resize.mock.calls).toEqual(expectedCalls);
});

test('saves an image as JPEG', async () => {
  expect((await convertImage(800, 600)).saveAsync).toHaveBeenCalledWith({
    format: 'jpeg',
    compress: 0.8,
  });
});

test('passes the page size and margins to the printer', async () => {
  await createFilePlatform().printPdf({ html: '<p>', width: 595, height: 842, margin: 64 });

  const margins = { top: 64, right: 64, bottom: 64, left: 64 };
  expect(printToFileAsync).toHaveBeenCalledWith({ html: '<p>', width: 595, height: 842, margins });
});

test('reports a denied camera permission', async () => {
  await expect(createFilePlatform().filePicker.takePhoto()).rejects.toMatchObject({
    kind: 'camera_denied',
  });
});
