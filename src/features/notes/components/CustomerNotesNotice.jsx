import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useState } from 'react';
import { Notice } from '../../../components/Notice';

// Up to 160 characters of the first three lines. With the u flag, the cut never splits an emoji.
const EXCERPT_LINE_COUNT = 3;
const EXCERPT_PATTERN = /^[\s\S]{0,160}/u;

/** The customer's own `notes`, such as a gate code. Long notes start collapsed. */
export function CustomerNotesNotice({ notes }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const [excerpt] = EXCERPT_PATTERN.exec(notes.split('\n', EXCERPT_LINE_COUNT).join('\n'));
  if (excerpt === notes) {
    return <Notice icon={StickyNote} message={notes} />;
  }
  return (
    <Notice
      icon={StickyNote}
      message={isExpanded ? notes : `${excerpt.trimEnd()}…`}
      action={{
        label: isExpanded ? 'Show less' : 'Show all',
        onPress: () => setIsExpanded(!isExpanded),
      }}
    />
  );
}
