import { createFileStorage } from './createFileStorage';

const fileStorage = createFileStorage({
  cryptography: { createUuid: () => 'temporary' },
});

test.each(['../secret', 'files/../../secret', '/absolute', ''])(
  'rejects the path %j',
  async (path) => {
    await expect(fileStorage.deletePath(path)).rejects.toThrow('inside the app container');
  },
);
