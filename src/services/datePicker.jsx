import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

/**
 * @typedef {object} DatePicker
 * @property {boolean} isDialog When true, Picker renders nothing, shows a system dialog while it is
 *   mounted, and calls either `onChange` or `onDismiss` once. Otherwise Picker renders inline and
 *   calls `onChange` on each change.
 * @property {(props: PickerProps) => object} Picker
 *
 * @typedef {object} PickerProps
 * @property {'date' | 'time'} mode
 * @property {Date} value
 * @property {Date} [minimumDate]
 * @property {boolean} isDark
 * @property {string} accentColor
 * @property {(date: Date) => void} onChange
 * @property {() => void} onDismiss
 */

// The library's own Android component resets the dialog whenever a callback prop changes identity.
function DialogPicker({ mode, value, minimumDate, accentColor, onChange, onDismiss }) {
  const notifyChange = useEffectEvent(onChange);
  const notifyDismiss = useEffectEvent(onDismiss);
  const getInitialOptions = useEffectEvent(() => ({
    value,
    minimumDate,
    positiveButton: { textColor: accentColor },
    negativeButton: { textColor: accentColor },
  }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getInitialOptions(),
      mode,
      onValueChange: (_event, date) => notifyChange(date),
      onDismiss: () => notifyDismiss(),
      onError: () => notifyDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function InlinePicker({ mode, value, minimumDate, isDark, accentColor, onChange }) {
  return (
    <DateTimePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      minimumDate={minimumDate}
      themeVariant={isDark ? 'dark' : 'light'}
      accentColor={accentColor}
      onValueChange={(_event, date) => onChange(date)}
      style={styles.inlinePicker}
    />
  );
}

/** @returns {DatePicker} */
export function createDatePicker() {
  const isDialog = Platform.OS === 'android';
  return { isDialog, Picker: isDialog ? DialogPicker : InlinePicker };
}

const styles = StyleSheet.create({ inlinePicker: { alignSelf: 'center' } });
