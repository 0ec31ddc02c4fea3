import { updateProfile } from '../../../database/repositories/profileRepository';
import { addStarterServiceTypes } from '../../serviceTypes/operations/addStarterServiceTypes';
import starterServiceTypes from '../utils/starterServiceTypes.json';

export function saveProfessionSetup(
  { database, generateId },
  { trade, defaultIntervalDays, reminderTime },
) {
  return database.runTransaction(async transaction => {
    await updateProfile(transaction, { trade, defaultIntervalDays, reminderTime });
    await addStarterServiceTypes(transaction, starterServiceTypes[trade] ?? [], generateId);
  });
}
