import { createFakeFiles } from '../../test/fakes/fakeFiles';
import { createTemporaryFiles } from './temporaryFiles';

test('does not reject when the cache cannot be cleared', async () => {
  const files = createFakeFiles();
  jest.spyOn(files, 'clearCache').mockRejectedValue(new Error('Delete failed'));

  await expect(
    createTemporaryFiles({ files }).deleteAll(),
  ).resolves.toBeUndefined();
});
