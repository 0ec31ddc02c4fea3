import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { FormScreen } from '../../../components/FormScreen';
import { FormTextField } from '../../../components/FormTextField';
import { useGoBack } from '../../../hooks/useGoBack';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { useListServiceTypesQuery, useSaveServiceTypeMutation } from '../api/serviceTypesApi';
import { ChecklistEditor } from '../components/ChecklistEditor';
import { IntervalField } from '../components/IntervalField';
import {
  buildServiceTypeSchema,
  getServiceTypeFormValues,
  parseServiceTypeFormValues,
} from '../utils/serviceTypeForm';

const BLANK_SERVICE_TYPE = { name: '', intervalDays: null, checklist: [], archived: false };

/** Route param: `serviceTypeId` to edit. It opens from ServiceTypesScreen, so the list is cached. */
export function ServiceTypeFormScreen({ route }) {
  const { generateId } = useServices();
  const toast = useToast();
  const goBack = useGoBack();
  const { data: serviceTypes } = useListServiceTypesQuery();
  const [saveServiceType] = useSaveServiceTypeMutation();
  const savedId = route.params?.serviceTypeId;
  const [serviceType] = useState(() =>
    savedId
      ? serviceTypes.find(({ id }) => id === savedId)
      : { ...BLANK_SERVICE_TYPE, id: generateId() },
  );
  const [schema] = useState(() =>
    buildServiceTypeSchema(serviceTypes.filter(({ id }) => id !== serviceType.id)),
  );
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: getServiceTypeFormValues(serviceType),
  });

  function handleSaved() {
    toast.showSuccess('Service type saved');
    goBack();
  }

  return (
    <FormScreen
      title={savedId ? 'Edit service type' : 'New service type'}
      form={form}
      saveLabel="Save service type"
      onSave={values => saveServiceType({ ...serviceType, ...parseServiceTypeFormValues(values) })}
      onSaved={handleSaved}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        autoFocus={!savedId}
        onNext={() => form.setFocus('intervalDays')}
      />
      <IntervalField
        control={form.control}
        name="intervalDays"
        label="Repeats every"
        hint="Leave it empty for a one-off job."
        isOptional
      />
      <ChecklistEditor form={form} />
    </FormScreen>
  );
}
