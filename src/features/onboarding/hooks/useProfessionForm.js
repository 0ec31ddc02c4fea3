import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { useProfile } from '../../../hooks/useProfile';
import { intervalDaysSchema } from '../../../utils/validation';
import { useSaveProfessionSetupMutation } from '../api/onboardingApi';

const professionSchema = object({
  defaultIntervalDays: intervalDaysSchema.required('Enter a number of days.'),
});

/** The form that onboarding and profession setup share. */
export function useProfessionForm() {
  const { trade, defaultIntervalDays, reminderTime } = useProfile();
  const [saveProfessionSetup, { error }] = useSaveProfessionSetupMutation();
  const form = useForm({
    resolver: yupResolver(professionSchema),
    defaultValues: { trade, defaultIntervalDays: String(defaultIntervalDays), reminderTime },
  });
  const saveValues = values =>
    saveProfessionSetup({ ...values, defaultIntervalDays: Number(values.defaultIntervalDays) });
  return { form, saveValues, saveError: error };
}
