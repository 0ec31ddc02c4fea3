import CircleCheck from 'lucide-react-native/icons/circle-check';
import Link from 'lucide-react-native/icons/link';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Users from 'lucide-react-native/icons/users';

/** The chip label and the EmptyState props of each list on the Square screen, by list name. */
export const REVIEW_LISTS = {
  matches: {
    label: 'Matches',
    emptyState: {
      icon: CircleCheck,
      tone: 'success',
      title: 'No matches to review',
      message:
        'A match appears when a Square customer has the same phone or email as one of yours.',
    },
  },
  unmatched: {
    label: 'Only in Square',
    emptyState: {
      icon: Users,
      title: 'No one to import',
      message: 'Square customers who aren’t in Vanbook appear here.',
    },
  },
  linked: {
    label: 'Linked',
    emptyState: {
      icon: Link,
      title: 'No one linked yet',
      message: 'Confirm a match or import a customer to see their payments on their card.',
    },
  },
  skipped: {
    label: 'Skipped',
    emptyState: {
      icon: SkipForward,
      title: 'No one skipped',
      message: 'Square customers you skip wait here, in case you change your mind.',
    },
  },
};
