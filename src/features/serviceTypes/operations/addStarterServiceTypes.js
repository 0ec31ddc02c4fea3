import {
  listServiceTypes,
  upsertServiceTypes,
} from '../../../database/repositories/serviceTypeRepository';
import { findServiceTypeByName } from '../utils/serviceTypeForm';

/** Adds each of `starters` that the user has under neither its starterKey nor its name. */
export async function addStarterServiceTypes(transaction, starters, generateId) {
  const serviceTypes = await listServiceTypes(transaction);
  const missingStarters = starters.filter(
    ({ name }) =>
      !serviceTypes.some(({ starterKey }) => starterKey === name) &&
      !findServiceTypeByName(serviceTypes, name),
  );
  await upsertServiceTypes(
    transaction,
    missingStarters.map(starter => ({
      ...starter,
      id: generateId(),
      archived: false,
      starterKey: starter.name,
    })),
  );
}
