import { AppText } from '../../../components/AppText';
import { FormScreen } from '../../../components/FormScreen';
import { SectionHeader } from '../../../components/SectionHeader';
import { useGoBack } from '../../../hooks/useGoBack';
import { useToast } from '../../../hooks/useToast';
import { SchedulingFields } from '../components/SchedulingFields';
import { TradeGrid } from '../components/TradeGrid';
import { useProfessionForm } from '../hooks/useProfessionForm';

export function ProfessionSetupScreen() {
  const toast = useToast();
  const goBack = useGoBack();
  const { form, saveValues } = useProfessionForm();

  function handleSaved() {
    toast.showSuccess('Setup saved');
    goBack();
  }

  return (
    <FormScreen
      title="Profession setup"
      form={form}
      saveLabel="Save setup"
      onSave={saveValues}
      onSaved={handleSaved}
    >
      <AppText color="textMuted">
        Saving adds any of the trade’s usual jobs that you don’t have. Your own service types stay
        as they are.
      </AppText>
      <TradeGrid control={form.control} />
      <SectionHeader title="Follow-ups" />
      <SchedulingFields control={form.control} />
    </FormScreen>
  );
}
