import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { FormScreen } from '../../../components/FormScreen';
import { FormTextField } from '../../../components/FormTextField';
import { Notice } from '../../../components/Notice';
import { useToast } from '../../../hooks/useToast';
import { useFindDuplicateNamesQuery, useSaveCustomerMutation } from '../api/customersApi';
import { customerSchema, getCustomerFormValues } from '../utils/customerForm';

function DuplicateWarning({ name, detailName }) {
  return name ? (
    <Notice tone="warning" message={`${name} has the same ${detailName}. You can still save.`} />
  ) : null;
}

export function CustomerForm({ customer, isNew = false, onSaved }) {
  const toast = useToast();
  const [saveCustomer] = useSaveCustomerMutation();
  const form = useForm({
    resolver: yupResolver(customerSchema),
    defaultValues: getCustomerFormValues(customer),
  });
  const { control, setFocus } = form;
  const [phone, email] = useWatch({ control, name: ['phone', 'email'] });
  const { data: duplicates } = useFindDuplicateNamesQuery({ id: customer.id, phone, email });

  function handleSaved() {
    toast.showSuccess(isNew ? 'Customer added' : 'Changes saved');
    onSaved();
  }

  return (
    <FormScreen
      title={isNew ? 'New customer' : 'Edit customer'}
      form={form}
      saveLabel="Save customer"
      onSave={values => saveCustomer({ ...values, id: customer.id })}
      onSaved={handleSaved}
    >
      <FormTextField
        control={control}
        name="firstName"
        label="First name"
        placeholder="Or a business name"
        autoFocus={isNew}
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        onNext={() => setFocus('lastName')}
      />
      <FormTextField
        control={control}
        name="lastName"
        label="Last name"
        autoCapitalize="words"
        autoComplete="family-name"
        autoCorrect={false}
        onNext={() => setFocus('phone')}
      />
      <FormTextField
        control={control}
        name="phone"
        label="Phone"
        inputMode="tel"
        autoComplete="tel"
        onNext={() => setFocus('email')}
      />
      <DuplicateWarning name={duplicates?.samePhoneName} detailName="phone number" />
      <FormTextField
        control={control}
        name="email"
        label="Email"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        onNext={() => setFocus('address')}
      />
      <DuplicateWarning name={duplicates?.sameEmailName} detailName="email" />
      <FormTextField
        control={control}
        name="address"
        label="Address"
        multiline
        autoCapitalize="words"
        autoComplete="street-address"
      />
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Gate code, pets, where the shutoff is"
        hint="Only you see these. They show whenever you log a job."
        multiline
      />
    </FormScreen>
  );
}
