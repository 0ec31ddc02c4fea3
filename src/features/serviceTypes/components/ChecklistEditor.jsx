import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { ActionSheet } from '../../../components/ActionSheet';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/FormTextField';
import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { SectionHeader } from '../../../components/SectionHeader';
import { MAX_CHECKLIST_ITEM_COUNT } from '../../../utils/limits';

const getFieldName = index => `checklist.${index}.label`;

/** Edits the `checklist` field array of the react-hook-form `form`. */
export function ChecklistEditor({ form: { control, getValues, setFocus } }) {
  const { fields, append, move, remove } = useFieldArray({ control, name: 'checklist' });
  const [menuIndex, setMenuIndex] = useState(null);
  const isFull = fields.length >= MAX_CHECKLIST_ITEM_COUNT;
  const appendItem = () => append({ label: '' });

  function focusNextItem(index) {
    if (index < fields.length - 1) {
      setFocus(getFieldName(index + 1));
    } else if (!isFull && getValues(getFieldName(index))) {
      appendItem();
    }
  }

  function getMenuActions(index) {
    return [
      index > 0 && { title: 'Move up', icon: ArrowUp, onPress: () => move(index, index - 1) },
      index < fields.length - 1 && {
        title: 'Move down',
        icon: ArrowDown,
        onPress: () => move(index, index + 1),
      },
      { title: 'Remove step', icon: Trash, tone: 'danger', onPress: () => remove(index) },
    ].filter(Boolean);
  }

  return (
    <>
      <SectionHeader title="Checklist" detail="For new notes" />
      {fields.map((field, index) => (
        <FormTextField
          key={field.id}
          control={control}
          name={getFieldName(index)}
          label={`Step ${index + 1}`}
          isLabelHidden
          multiline
          placeholder={`Step ${index + 1}`}
          onNext={() => focusNextItem(index)}
          trailing={
            <IconButton
              isPlain
              icon={EllipsisVertical}
              color="textMuted"
              label={`Move or remove step ${index + 1}`}
              onPress={() => setMenuIndex(index)}
            />
          }
        />
      ))}
      {isFull ? (
        <Notice message={`A checklist can hold up to ${MAX_CHECKLIST_ITEM_COUNT} steps.`} />
      ) : (
        <Button isSmall variant="secondary" icon={Plus} label="Add a step" onPress={appendItem} />
      )}
      {menuIndex !== null && (
        <ActionSheet
          title={`Step ${menuIndex + 1}`}
          subtitle={getValues(getFieldName(menuIndex))}
          actions={getMenuActions(menuIndex)}
          onClose={() => setMenuIndex(null)}
        />
      )}
    </>
  );
}
