/** Returns the checklist of `serviceType`, which may be absent, with no item done. */
export function copyChecklist(serviceType) {
  return (serviceType?.checklist ?? []).map(label => ({ label, done: false }));
}

export function countDoneItems(checklist) {
  return checklist.filter(item => item.done).length;
}
