import { getCustomerName } from '../../../utils/customerName';
import { getServiceName } from '../../../utils/serviceName';

const NOTE_KEY = 'vanbook-note';
const CUSTOMER_KEY = 'vanbook-customer';
// A calendar's web editor can wrap the notes in HTML, so a value also ends at "<" or "&".
const MARKER_PATTERN = new RegExp(`(?:${NOTE_KEY}|${CUSTOMER_KEY})=[^\\s<&]+`, 'g');

/** Returns the fields of the event that follow the records. */
export function buildEventFields(note, reminderTime) {
  const [hours, minutes] = reminderTime.split(':').map(Number);
  return {
    title: `${getServiceName(note)} – ${getCustomerName(note)}`,
    date: note.nextDueDate,
    isAllDay: true,
    alarmMinutes: hours * 60 + minutes,
  };
}

/** Returns the event's notes, whose marker identifies it on any phone. */
export function buildEventNotes({ noteId, customerId }) {
  return [
    'Added by Vanbook. Keep the lines below so that it can update this event.',
    `${NOTE_KEY}=${encodeURIComponent(noteId)}`,
    `${CUSTOMER_KEY}=${encodeURIComponent(customerId)}`,
  ].join('\n');
}

/** Returns the `{ noteId, customerId }` in the notes of `event`. Both are null in a foreign one. */
export function parseEventMarker(event) {
  const marker = new URLSearchParams(event.notes.match(MARKER_PATTERN)?.join('&'));
  return { noteId: marker.get(NOTE_KEY), customerId: marker.get(CUSTOMER_KEY) };
}
