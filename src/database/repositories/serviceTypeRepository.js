import { updateRow, upsertRows } from '../statements';

/** Returns every service type, archived ones included, in display order. */
export async function listServiceTypes(database) {
  const rows = await database.getAll(
    `SELECT id, name, intervalDays, checklist, archived, starterKey
     FROM serviceType ORDER BY position`,
  );
  return rows.map(row => ({
    ...row,
    checklist: JSON.parse(row.checklist),
    archived: Boolean(row.archived),
  }));
}

/** Updates the types that exist, and appends the others in array order. */
export async function upsertServiceTypes(database, serviceTypes) {
  const { nextPosition } = await database.getFirst(
    'SELECT coalesce(max(position) + 1, 0) AS nextPosition FROM serviceType',
  );
  const rows = serviceTypes.map((serviceType, index) => ({
    id: serviceType.id,
    name: serviceType.name,
    intervalDays: serviceType.intervalDays,
    checklist: JSON.stringify(serviceType.checklist),
    archived: serviceType.archived,
    starterKey: serviceType.starterKey,
    position: nextPosition + index,
  }));
  await upsertRows(database, 'serviceType', rows, { immutableColumns: ['position', 'starterKey'] });
}

export async function updateServiceTypeArchived(database, id, archived) {
  await updateRow(database, 'serviceType', id, { archived });
}
