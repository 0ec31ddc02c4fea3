import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Icon } from '../../../components/Icon';
import { Screen } from '../../../components/Screen';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { RestoreButton } from '../../backup/components/RestoreButton';
import { SchedulingFields } from '../components/SchedulingFields';
import { StepHeader } from '../components/StepHeader';
import { TradeGrid } from '../components/TradeGrid';
import { useProfessionForm } from '../hooks/useProfessionForm';

const STEP_COUNT = 2;

function StepTitle({ title, message }) {
  return (
    <View style={styles.title}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color="textMuted">{message}</AppText>
    </View>
  );
}

function TradeStep({ control, onContinue }) {
  const trade = useWatch({ control, name: 'trade' });
  return (
    <Screen
      header={<StepHeader stepNumber={1} stepCount={STEP_COUNT} />}
      footer={<Button label="Continue" disabled={!trade} onPress={onContinue} />}
    >
      <StepTitle
        title="What’s your trade?"
        message="Vanbook starts you off with its usual jobs and checklists. Change them any time."
      />
      <TradeGrid control={control} />
      <View style={styles.privacy}>
        <Icon icon={Lock} size={16} color="textMuted" />
        <AppText variant="detail" color="textMuted" style={styles.privacyText}>
          No account. Your records stay on this phone.
        </AppText>
      </View>
      <RestoreButton variant="text" />
    </Screen>
  );
}

function SchedulingStep({ control, saveError, onBack, onFinish }) {
  useAndroidBack(true, onBack);
  const footer = (
    <>
      <ErrorNotice error={saveError} />
      <Button label="Start using Vanbook" onPress={onFinish} />
    </>
  );
  return (
    <Screen
      header={<StepHeader stepNumber={2} stepCount={STEP_COUNT} onBack={onBack} />}
      footer={footer}
    >
      <StepTitle
        title="When do you follow up?"
        message="Every job you log gets a next due date, so repeat work doesn’t slip."
      />
      <SchedulingFields control={control} />
    </Screen>
  );
}

/** Saving sets profile.trade, on which AppNavigator replaces this screen with the tabs. */
export function OnboardingScreen() {
  const { form, saveValues, saveError } = useProfessionForm();
  const [isTradeStep, setIsTradeStep] = useState(true);
  if (isTradeStep) {
    return <TradeStep control={form.control} onContinue={() => setIsTradeStep(false)} />;
  }
  return (
    <SchedulingStep
      control={form.control}
      saveError={saveError}
      onBack={() => setIsTradeStep(true)}
      onFinish={form.handleSubmit(saveValues)}
    />
  );
}

const styles = StyleSheet.create({
  title: { gap: 4, marginBottom: 4 },
  privacy: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    marginTop: 8,
  },
  privacyText: { flexShrink: 1 },
});
