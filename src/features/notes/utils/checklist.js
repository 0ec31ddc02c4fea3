/** Returns the checklist of `serviceType`, which may be absent, with no item done. */
export function copyChecklist(serviceType) {
  return (serviceType?.checklist ?? []).map(label => ({ label, done: false }));
}

export function describeChecklistProgress(checklist) {
  return `${countDoneItems(checklist)} of ${checklist.length} done`;
}

export function countDoneItems(checklist) {
  return checklist.filter(item => item.done).length;
}
