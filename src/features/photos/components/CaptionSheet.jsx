import { useState } from 'react';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Sheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { MAX_CAPTION_LENGTH } from '../../../utils/limits';
import { trimToNull } from '../../../utils/text';

const TOO_LONG_MESSAGE = `Keep the caption to ${MAX_CAPTION_LENGTH} characters or fewer.`;

function CaptionForm({ caption, onEdit, onSave }) {
  const [text, setText] = useState(caption ?? '');
  const isTooLong = text.length > MAX_CAPTION_LENGTH;
  const saveCaption = () => !isTooLong && onSave(trimToNull(text));

  function handleChangeText(newText) {
    setText(newText);
    onEdit();
  }

  return (
    <>
      <TextField
        autoFocus
        multiline
        isLabelHidden
        label="Caption"
        placeholder="What does this photo show?"
        value={text}
        error={isTooLong ? TOO_LONG_MESSAGE : undefined}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={handleChangeText}
        onSubmitEditing={saveCaption}
      />
      <Button label="Save caption" onPress={saveCaption} />
    </>
  );
}

/** `onSave` receives the trimmed caption or null. After an edit, only the buttons close it. */
export function CaptionSheet({ caption, error, onSave, onCancel }) {
  const [isEdited, setIsEdited] = useState(false);
  return (
    <Sheet title="Photo caption" onClose={isEdited ? undefined : onCancel}>
      <ErrorNotice error={error} />
      <CaptionForm caption={caption} onEdit={() => setIsEdited(true)} onSave={onSave} />
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </Sheet>
  );
}
