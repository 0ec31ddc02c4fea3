/** Returns the name that a Due entry or a calendar event shows for a note's service type. */
export function getServiceName({ serviceName }) {
  return serviceName ?? 'Service';
}
