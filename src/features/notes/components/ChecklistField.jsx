import { memo } from 'react';
import { CheckboxRow } from '../../../components/CheckboxRow';
import { RowGroup } from '../../../components/RowGroup';

const ChecklistItemRow = memo(function ChecklistItemRow({ item, index, onItemChange }) {
  return (
    <CheckboxRow
      label={item.label}
      isChecked={item.done}
      onChange={done => onItemChange(index, done)}
    />
  );
});

/** With a stable `onItemChange(index, done)`, a tick renders only its own row. */
export const ChecklistField = memo(function ChecklistField({ checklist, onItemChange }) {
  if (checklist.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {checklist.map((item, index) => (
        <ChecklistItemRow key={index} item={item} index={index} onItemChange={onItemChange} />
      ))}
    </RowGroup>
  );
});
