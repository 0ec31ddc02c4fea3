import {
  buildCustomer,
  buildNote,
  buildServiceType,
  createPhoto,
  insertRecords,
} from '../../../../tests/support/records';
import { createTestServices } from '../../../../tests/support/testServices';
import { replaceNotePhotos } from '../../../database/repositories/photoRepository';
import { addCalendarDays } from '../../../utils/dates';
import { NOTES_PER_CHUNK, searchNotes } from './searchNotes';

const customer = buildCustomer();
const getIds = notes => notes.map(note => note.id);

describe('matching', () => {
  let services;

  beforeAll(async () => {
    services = await createTestServices();
    const serviceType = buildServiceType({ name: 'Water heater service' });
    const heaterNote = buildNote(customer, {
      id: 'heater',
      date: '2026-03-09',
      serviceTypeId: serviceType.id,
      body: 'Anode half gone.',
    });
    const cafeNote = buildNote(customer, { id: 'cafe', body: 'Café sink 100% blocked, no water' });
    await insertRecords(services, {
      serviceTypes: [serviceType],
      customers: [customer],
      notes: [heaterNote, cafeNote],
      photos: [await createPhoto(services, cafeNote, { caption: 'Grease trap' })],
    });
  });

  test.each([
    ['the body', 'anode', ['heater']],
    ['the body without accents', 'CAFE', ['cafe']],
    ['the service type', 'heater', ['heater']],
    ['a photo caption', 'grease', ['cafe']],
    ['words from different fields', 'heater anode', ['heater']],
    ['only notes with every word', 'anode grease', []],
    ['a percent sign as text', '0%', ['cafe']],
    ['newest first', 'water', ['cafe', 'heater']],
    ['nothing for a query without terms', "''", []],
  ])('matches %s', async (_, query, expectedIds) => {
    expect(getIds(await searchNotes(services, { query }))).toEqual(expectedIds);
  });
});

describe('after a photo changes', () => {
  const note = buildNote(customer);

  async function createServicesWithCaption() {
    const services = await createTestServices();
    const photo = await createPhoto(services, note, { caption: 'Grease trap' });
    await insertRecords(services, { customers: [customer], notes: [note], photos: [photo] });
    return { services, photo };
  }

  test('matches an edited caption', async () => {
    const { services, photo } = await createServicesWithCaption();

    await replaceNotePhotos(services.database, note.id, [{ ...photo, caption: 'Cleanout' }]);

    expect(getIds(await searchNotes(services, { query: 'cleanout' }))).toEqual([note.id]);
  });

  test('does not match the caption of a deleted photo', async () => {
    const { services } = await createServicesWithCaption();

    await replaceNotePhotos(services.database, note.id, []);

    expect(await searchNotes(services, { query: 'grease' })).toEqual([]);
  });
});

describe('scanning more notes than one chunk', () => {
  const notes = Array.from({ length: NOTES_PER_CHUNK * 2 + 1 }, (_, index) =>
    buildNote(customer, {
      date: addCalendarDays('2027-01-01', -index),
      body: index % 100 === 99 ? 'anode' : 'drain',
    }),
  );
  let services;

  beforeAll(async () => {
    services = await createTestServices();
    await insertRecords(services, { customers: [customer], notes });
  });

  test('returns each match once across chunks and pages', async () => {
    const firstPage = await searchNotes(services, { query: 'anode' });
    const secondPage = await searchNotes(services, { query: 'anode', cursor: firstPage.at(-1) });

    expect(getIds([...firstPage, ...secondPage])).toEqual(
      getIds(notes.filter(note => note.body === 'anode')),
    );
  });

  test('stops scanning when the signal is aborted', async () => {
    const controller = new AbortController();

    const result = searchNotes(services, { query: 'anode', signal: controller.signal });
    controller.abort();

    expect(await result).toEqual([]);
  });
});
