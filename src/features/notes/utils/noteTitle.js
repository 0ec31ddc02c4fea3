/** `serviceName` is absent for a note without a service type. */
export function getNoteTitle(serviceName) {
  return serviceName ?? 'Service';
}
