import { useCallback, useState } from 'react';

/** Tracks the ticks of preview rows by key, so that they outlast a reloaded preview. */
export function useRowSelection(isNewSelectedByDefault) {
  const [choicesByKey, setChoicesByKey] = useState(() => new Map());

  const setRowsSelected = useCallback((rows, isSelected) => {
    setChoicesByKey(previousChoices => {
      const choices = new Map(previousChoices);
      rows.forEach(row => choices.set(row.key, isSelected));
      return choices;
    });
  }, []);

  function isRowSelected({ key, status }) {
    const isSelectedByDefault = isNewSelectedByDefault && status === 'new';
    return status !== 'skipped' && (choicesByKey.get(key) ?? isSelectedByDefault);
  }

  return { hasChoices: choicesByKey.size > 0, isRowSelected, setRowsSelected };
}
