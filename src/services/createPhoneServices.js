import { randomUUID } from 'expo-crypto';
import { createCalendar } from './calendar';
import { createContacts } from './contacts';
import { createSquareServices } from './square/createSquareServices';

/** Returns the `services` prop of App, with every adapter backed by the phone. */
export function createPhoneServices() {
  return {
    ...createSquareServices(),
    calendar: createCalendar(),
    clock: { getNow: () => new Date() },
    contacts: createContacts(),
    generateId: randomUUID,
  };
}
