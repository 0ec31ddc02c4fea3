import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

/**
 * Holds back any navigation that would close this screen while `hasChanges`. Pass the result to
 * DiscardChangesSheet, and call `allowLeave()` before navigating away after a save.
 */
export function useLeaveGuard(hasChanges) {
  const navigation = useNavigation();
  const isLeaveAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeaveAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  return {
    isConfirming: blockedAction !== null,
    allowLeave() {
      isLeaveAllowed.current = true;
    },
    cancelLeave: () => setBlockedAction(null),
    confirmLeave() {
      setBlockedAction(null);
      navigation.dispatch(blockedAction);
    },
  };
}
