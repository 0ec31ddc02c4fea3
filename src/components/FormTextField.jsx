import { useController } from 'react-hook-form';
import { TextField } from './TextField';

/** A TextField bound to the react-hook-form field `name`. `onNext` handles the keyboard's Next. */
export function FormTextField({ control, name, onNext, ...fieldProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const nextKeyProps = onNext && {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: onNext,
  };
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...nextKeyProps}
      {...fieldProps}
    />
  );
}
