import { NoteEditorScreen } from './screens/NoteEditorScreen';
import { NoteScreen } from './screens/NoteScreen';

export const NOTE_ROUTES = [
  { name: 'Note', component: NoteScreen },
  { name: 'NoteEditor', component: NoteEditorScreen },
];
