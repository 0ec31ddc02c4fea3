import { useState } from 'react';
import { useServices } from '../hooks/useServices';
import { useTheme } from '../theme/ThemeProvider';
import { formatIsoDate, formatIsoTime, parseIsoDate, parseIsoTime } from '../utils/dates';
import { Button } from './Button';
import { Sheet } from './Sheet';

const CODECS_BY_MODE = {
  date: { parse: parseIsoDate, format: formatIsoDate },
  time: { parse: parseIsoTime, format: formatIsoTime },
};

/**
 * The phone's date or time picker, open while mounted. `value` and the argument of `onSelect` are
 * YYYY-MM-DD in mode 'date' and HH:mm in mode 'time'. A choice calls `onClose`, then `onSelect`.
 */
export function DateTimeSheet({ title, mode = 'date', value, minimumDate, onSelect, onClose }) {
  const { datePicker } = useServices();
  const { isDark, colors } = useTheme();
  const { parse, format } = CODECS_BY_MODE[mode];
  const [pendingDate, setPendingDate] = useState(() => parse(value));

  function confirmDate(date) {
    onClose();
    return onSelect(format(date));
  }

  const picker = (
    <datePicker.Picker
      mode={mode}
      value={pendingDate}
      minimumDate={minimumDate ? parseIsoDate(minimumDate) : undefined}
      isDark={isDark}
      accentColor={colors.accent}
      onChange={datePicker.isDialog ? confirmDate : setPendingDate}
      onDismiss={onClose}
    />
  );
  if (datePicker.isDialog) {
    return picker;
  }
  return (
    <Sheet title={title} onClose={onClose}>
      {picker}
      <Button label="Done" onPress={() => confirmDate(pendingDate)} />
    </Sheet>
  );
}
