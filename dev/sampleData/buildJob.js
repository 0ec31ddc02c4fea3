import { addCalendarDays, parseIsoDate } from '../../src/utils/dates';
import { JOB_CONTENT } from './jobContent';
import { PICTURE_SIZE } from './pictures';
import { buildPlumberSetup } from './plumberSetup';

const { serviceTypes } = buildPlumberSetup();

/**
 * Returns `{ note, photos }` for one job. A repair has no follow-up. Each photo names its drawing
 * in `pictureName`; the caller writes the files and adds byteSize, crc32 and md5.
 */
export function buildJob({
  id,
  customerId,
  jobKey,
  date,
  body,
  photoCount = 0,
  untickedCount = 0,
}) {
  const { serviceTypeName, pictures } = JOB_CONTENT[jobKey];
  const serviceType = serviceTypes.find(({ name }) => name === serviceTypeName);
  const { checklist, intervalDays } = serviceType;
  const timestamp = parseIsoDate(date).toISOString();

  const note = {
    id,
    customerId,
    serviceTypeId: serviceType.id,
    date,
    body,
    checklist: checklist.map((label, index) => ({
      label,
      done: index < checklist.length - untickedCount,
    })),
    nextDueDate: intervalDays && addCalendarDays(date, intervalDays),
    addToCalendar: false,
    imported: false,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
  const photos = Array.from({ length: photoCount }, (_, position) => {
    const [pictureName, caption] = pictures[position % pictures.length];
    return {
      id: `${id}-${position}`,
      noteId: id,
      position,
      fileName: `${id}-${position}.jpg`,
      ...PICTURE_SIZE,
      caption: position < pictures.length ? caption : null,
      takenAt: timestamp,
      pictureName,
    };
  });
  return { note, photos };
}
