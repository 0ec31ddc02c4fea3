import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { AppText } from '../../../components/AppText';
import { FormScreen } from '../../../components/FormScreen';
import { FormTextField } from '../../../components/FormTextField';
import { useGoBack } from '../../../hooks/useGoBack';
import { useProfile } from '../../../hooks/useProfile';
import { useToast } from '../../../hooks/useToast';
import { useUpdateProfileMutation } from '../../../store/profileApi';
import { MAX_NAME_LENGTH, MAX_PHONE_LENGTH } from '../../../utils/limits';
import { trimToNull } from '../../../utils/text';
import { buildTextSchema } from '../../../utils/validation';
import { ReportHeaderPreview } from '../components/ReportHeaderPreview';

const businessDetailsSchema = object({
  businessName: buildTextSchema(MAX_NAME_LENGTH),
  businessPhone: buildTextSchema(MAX_PHONE_LENGTH),
});

export function BusinessDetailsScreen() {
  const profile = useProfile();
  const goBack = useGoBack();
  const toast = useToast();
  const [updateProfile] = useUpdateProfileMutation();
  const form = useForm({
    resolver: yupResolver(businessDetailsSchema),
    defaultValues: {
      businessName: profile.businessName ?? '',
      businessPhone: profile.businessPhone ?? '',
    },
  });

  function saveDetails({ businessName, businessPhone }) {
    return updateProfile({
      businessName: trimToNull(businessName),
      businessPhone: trimToNull(businessPhone),
    });
  }

  function handleSaved() {
    toast.showSuccess('Business details saved');
    goBack();
  }

  return (
    <FormScreen
      title="Business details"
      form={form}
      saveLabel="Save details"
      onSave={saveDetails}
      onSaved={handleSaved}
    >
      <AppText color="textMuted">
        These go at the top of the job reports you share with customers. Both are optional.
      </AppText>
      <FormTextField
        control={form.control}
        name="businessName"
        label="Business name"
        autoCapitalize="words"
        autoComplete="organization"
        autoCorrect={false}
        onNext={() => form.setFocus('businessPhone')}
      />
      <FormTextField
        control={form.control}
        name="businessPhone"
        label="Business phone"
        inputMode="tel"
        autoComplete="tel"
      />
      <ReportHeaderPreview control={form.control} />
    </FormScreen>
  );
}
