import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ChipRow } from '../../../components/ChipRow';
import { FormTextField } from '../../../components/FormTextField';

const PRESETS = [
  { value: '7', label: 'Weekly' },
  { value: '30', label: 'Monthly' },
  { value: '90', label: '3 months' },
  { value: '180', label: '6 months' },
  { value: '365', label: 'Yearly' },
];

const NO_INTERVAL = { value: '', label: 'One-off' };

/** A number of days, typed or picked from presets. Validate it with intervalDaysSchema. */
export function IntervalField({ control, name, label, hint, isOptional = false }) {
  const { field } = useController({ control, name });
  return (
    <>
      <FormTextField
        control={control}
        name={name}
        label={label}
        hint={hint}
        inputMode="numeric"
        returnKeyType="done"
        trailing={
          <AppText color="textMuted" style={styles.unit}>
            days
          </AppText>
        }
      />
      <ChipRow
        label="Common intervals"
        options={isOptional ? [NO_INTERVAL, ...PRESETS] : PRESETS}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({ unit: { paddingRight: 14 } });
