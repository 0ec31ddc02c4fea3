export async function getCurrentPhotoDirectoryName(database) {
  const row = await database.getFirst("SELECT name FROM photoDirectory WHERE state = 'current'");
  return row.name;
}
