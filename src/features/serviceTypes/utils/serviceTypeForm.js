import { array, object } from 'yup';
import { MAX_CHECKLIST_LABEL_LENGTH, MAX_NAME_LENGTH } from '../../../utils/limits';
import { normalizeSearchText } from '../../../utils/text';
import { buildTextSchema, intervalDaysSchema } from '../../../utils/validation';

export function findServiceTypeByName(serviceTypes, name) {
  return serviceTypes.find(
    serviceType => normalizeSearchText(serviceType.name) === normalizeSearchText(name),
  );
}

/** `otherServiceTypes` are all types but the one being edited. */
export function buildServiceTypeSchema(otherServiceTypes) {
  return object({
    name: buildTextSchema(MAX_NAME_LENGTH)
      .required('Enter a name for this service.')
      .test('uniqueName', (name, context) => {
        const duplicate = findServiceTypeByName(otherServiceTypes, name);
        const message = duplicate?.archived
          ? 'An archived service type has this name. Restore it instead.'
          : 'You already have a service type with this name.';
        return !duplicate || context.createError({ message });
      }),
    intervalDays: intervalDaysSchema,
    checklist: array(object({ label: buildTextSchema(MAX_CHECKLIST_LABEL_LENGTH) })),
  });
}

export function getServiceTypeFormValues({ name, intervalDays, checklist }) {
  return {
    name,
    intervalDays: intervalDays === null ? '' : String(intervalDays),
    checklist: checklist.map(label => ({ label })),
  };
}

/** Converts validated form values to service type fields, dropping blank checklist items. */
export function parseServiceTypeFormValues({ name, intervalDays, checklist }) {
  return {
    name,
    intervalDays: intervalDays ? Number(intervalDays) : null,
    checklist: checklist.map(item => item.label).filter(Boolean),
  };
}
