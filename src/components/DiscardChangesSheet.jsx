import { ConfirmSheet } from './ConfirmSheet';

/** `leaveGuard` is the result of useLeaveGuard. */
export function DiscardChangesSheet({ leaveGuard }) {
  if (!leaveGuard.isConfirming) {
    return null;
  }
  return (
    <ConfirmSheet
      title="Discard your changes?"
      message="What you entered here hasn’t been saved."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      onConfirm={leaveGuard.confirmLeave}
      onCancel={leaveGuard.cancelLeave}
    />
  );
}
