import { AppText } from './AppText';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { Sheet } from './Sheet';

/** Asks before an action. `error` is the failure of the last attempt. */
export function ConfirmSheet({
  title,
  subtitle,
  message,
  confirmLabel,
  confirmVariant = 'danger',
  cancelLabel = 'Cancel',
  error,
  onConfirm,
  onCancel,
  children,
}) {
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onCancel}>
      {message ? <AppText color="textMuted">{message}</AppText> : null}
      {children}
      <ErrorNotice error={error} />
      <Button label={confirmLabel} variant={confirmVariant} onPress={onConfirm} />
      <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
    </Sheet>
  );
}
