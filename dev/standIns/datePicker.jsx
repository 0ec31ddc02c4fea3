import { TextField } from '../../src/components/TextField';
import {
  formatIsoDate,
  formatIsoTime,
  isIsoDate,
  parseIsoDate,
  parseIsoTime,
} from '../../src/utils/dates';

const ISO_TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

/** Like the phone's picker, it reports only a valid value that is not before `minimumDate`. */
function Picker({ mode, value, minimumDate, onChange }) {
  if (mode === 'time') {
    return (
      <TextField
        label="Time (HH:mm)"
        defaultValue={formatIsoTime(value)}
        onChangeText={text => ISO_TIME_PATTERN.test(text) && onChange(parseIsoTime(text))}
      />
    );
  }
  const isSelectable = text =>
    isIsoDate(text) && (!minimumDate || text >= formatIsoDate(minimumDate));
  return (
    <TextField
      label="Date (YYYY-MM-DD)"
      defaultValue={formatIsoDate(value)}
      onChangeText={text => isSelectable(text) && onChange(parseIsoDate(text))}
    />
  );
}

export const datePickerStandIn = { isDialog: false, Picker };
