import { useCallback, useMemo } from 'react';
import { TextField } from '../../../components/TextField';
import { PhotoField } from '../../photos/components/PhotoField';
import { describePhotoFailures } from '../../photos/utils/photoFailures';
import { getNoteErrors } from '../utils/noteSchema';
import { applyPhotoChanges } from '../utils/photoChanges';
import { ChecklistField } from './ChecklistField';
import { NextDueField } from './NextDueField';
import { ServiceTypeField } from './ServiceTypeField';

/** The editor's inputs. `state` and `session` come from useDraftSession. */
export function NoteFields({ state, session, values, savedNote, serviceTypes }) {
  const { photoChanges } = state.draft;
  const errors = getNoteErrors(values);
  const photos = useMemo(
    () => applyPhotoChanges(savedNote?.photos ?? [], photoChanges),
    [savedNote, photoChanges],
  );

  const setItemDone = useCallback(
    (changedIndex, done) => {
      const checklist = session.getState().draft.fields.checklist ?? savedNote.checklist;
      session.updateFields({
        checklist: checklist.map((item, index) =>
          index === changedIndex ? { ...item, done } : item,
        ),
      });
    },
    [session, savedNote],
  );

  return (
    <>
      <ServiceTypeField
        serviceTypes={serviceTypes}
        savedNote={savedNote}
        serviceTypeId={values.serviceTypeId}
        checklist={values.checklist}
        onChange={session.updateFields}
      />
      <ChecklistField checklist={values.checklist} onItemChange={setItemDone} />
      <TextField
        multiline
        isLabelHidden
        label="Job details"
        placeholder="What did you find and do?"
        scrollEnabled={false}
        value={values.body}
        error={errors.body}
        onChangeText={body => session.updateFields({ body })}
      />
      <PhotoField
        photos={photos}
        pendingCount={state.pendingPhotoCount}
        failureMessage={describePhotoFailures(state.photoErrors)}
        onAdd={session.addPhotos}
        onCaptionChange={session.setPhotoCaption}
        onDelete={session.removePhoto}
        onDismissFailure={session.clearPhotoErrors}
      />
      <NextDueField values={values} error={errors.nextDueDate} onChange={session.updateFields} />
    </>
  );
}
