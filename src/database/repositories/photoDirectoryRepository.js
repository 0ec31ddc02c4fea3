export async function getCurrentPhotoDirectoryName(database) {
  const row = await database.getFirst("SELECT name FROM photoDirectory WHERE state = 'current'");
  return row.name;
}

export async function insertStagingPhotoDirectory(database, name) {
  await database.run("INSERT INTO photoDirectory (name, state) VALUES (?, 'staging')", [name]);
}

/** Makes the staging directory `name` current, and the current one superseded. */
export async function switchPhotoDirectory(transaction, name) {
  await transaction.run("UPDATE photoDirectory SET state = 'superseded' WHERE state = 'current'");
  await transaction.run("UPDATE photoDirectory SET state = 'current' WHERE name = ?", [name]);
}

/** Returns the names of the staging and superseded directories. */
export async function listUnusedPhotoDirectoryNames(database) {
  const rows = await database.getAll("SELECT name FROM photoDirectory WHERE state != 'current'");
  return rows.map(row => row.name);
}

export async function deletePhotoDirectoryRow(database, name) {
  await database.run('DELETE FROM photoDirectory WHERE name = ?', [name]);
}
