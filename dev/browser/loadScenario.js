import { computePhotoChecksums } from '../../src/features/photos/operations/computePhotoChecksums';
import { getPhotoDirectoryUri } from '../../src/features/photos/operations/photoDirectory';
import { formatIsoDate } from '../../src/utils/dates';
import { buildSampleRecords } from '../sampleData/buildSampleRecords';
import { generateRecords } from '../sampleData/generateRecords';
import { insertRecords } from '../sampleData/insertRecords';
import { PICTURE_URLS } from '../sampleData/pictures';
import { buildPlumberSetup } from '../sampleData/plumberSetup';
import { renderImageFile } from './canvasImages';

const RECORD_BUILDERS = {
  'first-launch': () => ({}),
  empty: buildPlumberSetup,
  sample: buildSampleRecords,
  usual: today => generateRecords({ customerCount: 1000, today }),
  large: today => generateRecords({ customerCount: 10_000, today }),
};

/** Writes each photo's file from its `pictureName`, and returns the photos with their checksums. */
async function writePhotoFiles(services, photos) {
  const { files } = services;
  const directoryUri = await getPhotoDirectoryUri(services);
  files.createDirectory(directoryUri);

  const picturesByName = {};
  for (const name of new Set(photos.map(photo => photo.pictureName))) {
    const uri = await renderImageFile(files, PICTURE_URLS[name]);
    picturesByName[name] = { uri, checksums: await computePhotoChecksums(services, uri) };
  }
  for (const { pictureName, fileName } of photos) {
    await files.copyFile(picturesByName[pictureName].uri, files.joinPath(directoryUri, fileName));
  }
  Object.values(picturesByName).forEach(({ uri }) => files.deleteFile(uri));
  return photos.map(photo => ({ ...photo, ...picturesByName[photo.pictureName].checksums }));
}

export async function loadScenario(
  services,
  { scenario = 'first-launch', theme = 'light', font = 'system' },
) {
  if (scenario === 'damaged') {
    services.faults.isDatabaseDamaged = true;
    return;
  }
  if (!RECORD_BUILDERS[scenario]) {
    throw new RangeError(`scenario ${scenario} is not one of ${Object.keys(RECORD_BUILDERS)}`);
  }
  const records = RECORD_BUILDERS[scenario](formatIsoDate(services.clock.getNow()));
  await services.database.open();
  await insertRecords(services, {
    ...records,
    profile: { ...records.profile, theme, font },
    photos: await writePhotoFiles(services, records.photos ?? []),
  });
}
