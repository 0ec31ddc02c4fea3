import fs from 'node:fs';
import { waitFor } from '@testing-library/react-native';
import { listPhotoFileNames } from '../../../../tests/support/photoFiles';
import { createPhoto } from '../../../../tests/support/records';
import { createOnboardedServices, renderApp } from '../../../../tests/support/renderApp';
import { getPhotoDirectoryUri } from '../operations/photoDirectory';

test('a launch deletes an orphan left by an earlier one, and spares a newer file', async () => {
  const services = await createOnboardedServices();
  const oldOrphan = await createPhoto(services, { id: 'unsaved' });
  const newOrphan = await createPhoto(services, { id: 'unsaved' });
  const oldUri = services.files.joinPath(await getPhotoDirectoryUri(services), oldOrphan.fileName);
  fs.utimesSync(oldUri, new Date(2020, 0, 1), new Date(2020, 0, 1));

  await renderApp(services);

  await waitFor(async () =>
    expect(await listPhotoFileNames(services)).toEqual([newOrphan.fileName]),
  );
});
