import { getDefaultNextDueDate } from '../../../utils/dueDates';

function getDefaultDueDate({ date, serviceTypeId }, { serviceTypes, profile }) {
  const serviceType = serviceTypes.find(type => type.id === serviceTypeId);
  return getDefaultNextDueDate({ noteDate: date, serviceType, profile });
}

/**
 * Returns the editor's values: the draft's `fields` over `context.savedNote`, which is null for a
 * new note. While `isDefaultDueDate`, nextDueDate follows the date and the type. A saved due date
 * that differs from its default was set by the user, and does not follow.
 *
 * @param {{ savedNote: ?object, serviceTypes: object[], profile: object }} context
 */
export function resolveNoteValues(fields, context) {
  const { savedNote } = context;
  const savedValues = savedNote && {
    ...savedNote,
    isDefaultDueDate: savedNote.nextDueDate === getDefaultDueDate(savedNote, context),
  };
  const values = { ...savedValues, ...fields };
  const defaultDueDate = getDefaultDueDate(values, context);
  return {
    date: values.date,
    serviceTypeId: values.serviceTypeId,
    checklist: values.checklist,
    body: values.body,
    addToCalendar: values.addToCalendar,
    nextDueDate: values.isDefaultDueDate ? defaultDueDate : values.nextDueDate,
    defaultDueDate,
  };
}
