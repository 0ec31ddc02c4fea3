import { useRef } from 'react';
import { useDispatch } from 'react-redux';
import { useToast } from '../../../hooks/useToast';
import { getCustomerName } from '../../../utils/customerName';
import { squareApi } from '../api/squareApi';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** Returns the actions on one row of the Square lists. Each reports its result in a toast. */
export function useRowActions() {
  const dispatch = useDispatch();
  const toast = useToast();
  const lastActionTimeMs = useRef(-Infinity);
  const { endpoints } = squareApi;

  async function runMutation(endpoint, argument) {
    const { error } = await dispatch(endpoint.initiate(argument, { track: false }));
    if (error) {
      toast.showError(error);
    }
    return !error;
  }

  async function runAction(endpoint, argument, message, undo) {
    // An action removes its row, so the second tap of a double tap would land on the next row.
    if (performance.now() - lastActionTimeMs.current < DOUBLE_TAP_INTERVAL_MS) {
      return;
    }
    lastActionTimeMs.current = performance.now();
    if (await runMutation(endpoint, argument)) {
      toast.showSuccess(message, undo && { label: 'Undo', onPress: undo });
    }
  }

  return {
    link: (profile, customer) =>
      runAction(
        endpoints.linkSquareCustomer,
        { customerId: customer.id, squareCustomerId: profile.id },
        `Linked ${getCustomerName(customer)}`,
        () => runMutation(endpoints.unlinkSquareCustomer, customer.id),
      ),
    unlink: ({ id, squareCustomerId, ...name }) =>
      runAction(endpoints.unlinkSquareCustomer, id, `Unlinked ${getCustomerName(name)}`, () =>
        runMutation(endpoints.linkSquareCustomer, { customerId: id, squareCustomerId }),
      ),
    skip: profile =>
      runAction(
        endpoints.skipSquareProfile,
        profile.id,
        `Skipped ${getCustomerName(profile)}`,
        () => runMutation(endpoints.unskipSquareProfile, profile.id),
      ),
    unskip: profile =>
      runAction(
        endpoints.unskipSquareProfile,
        profile.id,
        `${getCustomerName(profile)} is back to review`,
      ),
    importProfile: profile =>
      runAction(endpoints.importSquareProfile, profile.id, `Imported ${getCustomerName(profile)}`),
  };
}
