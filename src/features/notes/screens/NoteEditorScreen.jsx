import { useState } from 'react';
import { useServices } from '../../../hooks/useServices';
import { useGetCustomerQuery } from '../../../store/customerApi';
import { useListServiceTypesQuery } from '../../serviceTypes/api/serviceTypesApi';
import { useOpenDraftQuery } from '../api/draftsApi';
import { useGetNoteDetailsQuery } from '../api/notesApi';
import { NoteEditor } from '../components/NoteEditor';
import { NoteFallbackScreen } from '../components/NoteFallbackScreen';

/**
 * Route params: `customerId`; `noteId`, of a saved note or a draft, absent for a new note; and
 * `serviceTypeId`, which preselects a new note's type.
 */
export function NoteEditorScreen({ route }) {
  const { generateId } = useServices();
  const [newNoteId] = useState(() => generateId());
  const { customerId, serviceTypeId, noteId = newNoteId } = route.params;
  const draftQuery = useOpenDraftQuery({ noteId, customerId, serviceTypeId });
  const customerQuery = useGetCustomerQuery(customerId);
  const serviceTypesQuery = useListServiceTypesQuery();
  const isSavedNote = draftQuery.currentData?.isNewNote === false;
  const noteQuery = useGetNoteDetailsQuery(noteId, { skip: !isSavedNote });

  const queries = [
    draftQuery,
    customerQuery,
    serviceTypesQuery,
    ...(isSavedNote ? [noteQuery] : []),
  ];
  const emptyQuery = queries.find(query => !query.currentData);
  if (emptyQuery) {
    return <NoteFallbackScreen isForm query={emptyQuery} />;
  }
  return (
    <NoteEditor
      key={noteId}
      initialDraft={draftQuery.currentData}
      savedNote={isSavedNote ? noteQuery.currentData : null}
      customer={customerQuery.currentData}
      serviceTypes={serviceTypesQuery.currentData}
    />
  );
}
