import { useRef, useState } from 'react';
import { useImportCustomersMutation } from '../api/customerImportApi';

/** Runs one cancellable import. `receipt` is set once it has committed. */
export function useImportTask() {
  const [importCustomers, { data: receipt, error, isLoading }] = useImportCustomersMutation();
  const [fraction, setFraction] = useState(0);
  const controllerRef = useRef(null);

  async function startImport(customers, dateOrder) {
    controllerRef.current = new AbortController();
    setFraction(0);
    const task = { signal: controllerRef.current.signal, onProgress: setFraction };
    await importCustomers({ customers, dateOrder, task });
  }

  return {
    receipt,
    error,
    fraction,
    isRunning: isLoading,
    startImport,
    cancelImport: () => controllerRef.current.abort(),
  };
}
