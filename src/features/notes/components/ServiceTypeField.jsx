import { useState } from 'react';
import { ChipRow } from '../../../components/ChipRow';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useFormatters } from '../../../hooks/useFormatters';
import { copyChecklist, countDoneItems } from '../utils/checklist';

const NO_TYPE = { id: null, name: 'No type', checklist: [], archived: false };

/** Returns the types on offer, `initialTypeId` first. An archived type stays only on its note. */
function listSelectableTypes(serviceTypes, initialTypeId, savedNote) {
  const types = [...serviceTypes, NO_TYPE];
  return [
    ...types.filter(type => type.id === initialTypeId),
    ...types.filter(
      type => type.id !== initialTypeId && (!type.archived || type.id === savedNote?.serviceTypeId),
    ),
  ];
}

/** The type chips. `onChange` receives `{ serviceTypeId, checklist }`. */
export function ServiceTypeField({ serviceTypes, savedNote, serviceTypeId, checklist, onChange }) {
  const { formatCount } = useFormatters();
  const [initialTypeId] = useState(serviceTypeId);
  const [unconfirmedType, setUnconfirmedType] = useState(null);
  const types = listSelectableTypes(serviceTypes, initialTypeId, savedNote);
  const doneCount = countDoneItems(checklist);

  function applyType(type) {
    setUnconfirmedType(null);
    // Going back to a saved note's type brings back that note's own checklist.
    const isSavedType = savedNote?.serviceTypeId === type.id;
    onChange({
      serviceTypeId: type.id,
      checklist: isSavedType ? savedNote.checklist : copyChecklist(type),
    });
  }

  function selectType(id) {
    if (id === serviceTypeId) {
      return;
    }
    const type = types.find(candidate => candidate.id === id);
    if (doneCount > 0) {
      setUnconfirmedType(type);
    } else {
      applyType(type);
    }
  }

  return (
    <>
      <ChipRow
        label="Service type"
        options={types.map(type => ({ value: type.id, label: type.name }))}
        value={serviceTypeId}
        onChange={selectType}
      />
      {unconfirmedType && (
        <ConfirmSheet
          title="Change the service type?"
          message={`Choosing “${unconfirmedType.name}” replaces this checklist and clears ${formatCount(doneCount, 'checked item')}.`}
          confirmLabel="Change type"
          cancelLabel="Keep this checklist"
          onConfirm={() => applyType(unconfirmedType)}
          onCancel={() => setUnconfirmedType(null)}
        />
      )}
    </>
  );
}
