import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import { ActionSheet } from '../../../components/ActionSheet';
import { DateTimeSheet } from '../../../components/DateTimeSheet';
import { useContactLinks } from '../../../hooks/useContactLinks';
import { useFormatters } from '../../../hooks/useFormatters';
import { useProfile } from '../../../hooks/useProfile';
import { useToday } from '../../../hooks/useToday';
import { getCustomerName } from '../../../utils/customerName';
import { addCalendarDays, addCalendarMonths } from '../../../utils/dates';
import { getServiceName } from '../../../utils/serviceName';
import { useDueDateChange } from '../hooks/useDueDateChange';
import { buildReminderText } from '../utils/reminderText';

const DAYS_PER_WEEK = 7;

const getLaterDate = (firstDate, secondDate) => (firstDate > secondDate ? firstDate : secondDate);

/**
 * The sheets that act on a Due entry. `menu` is `{ entry, step }`, where step is 'actions' (the
 * default), 'move' or 'pick'. `onChange` receives the next menu, or null to close.
 */
export function DueEntryActions({ menu: { entry, step = 'actions' }, onChange }) {
  const navigation = useNavigation();
  const today = useToday();
  const { businessName } = useProfile();
  const { formatDate, formatLongDate } = useFormatters();
  const { startCall, composeText } = useContactLinks();
  const { moveDueDate, stopReminder } = useDueDateChange(entry);
  const { customerId, serviceTypeId, dueDate, phone } = entry;
  const subtitle = `${getServiceName(entry)} · due ${formatDate(dueDate)}`;
  const closeMenu = () => onChange(null);
  // An overdue date moves from today, or it could still be overdue afterwards.
  const baseDate = getLaterDate(dueDate, today);

  if (step === 'pick') {
    return (
      <DateTimeSheet
        title="New due date"
        value={baseDate}
        minimumDate={getLaterDate(entry.noteDate, today)}
        onSelect={moveDueDate}
        onClose={closeMenu}
      />
    );
  }

  if (step === 'move') {
    const suffix = dueDate > today ? 'later' : 'from today';
    const buildMoveAction = (title, date) => ({
      icon: ChevronsRight,
      title,
      subtitle: formatLongDate(date),
      onPress: () => moveDueDate(date),
    });
    const moveActions = [
      buildMoveAction(`A week ${suffix}`, addCalendarDays(baseDate, DAYS_PER_WEEK)),
      buildMoveAction(`A month ${suffix}`, addCalendarMonths(baseDate, 1)),
      {
        icon: CalendarDays,
        title: 'Pick a date',
        onPress: () => onChange({ entry, step: 'pick' }),
      },
    ];
    return (
      <ActionSheet
        title="Move date"
        subtitle={subtitle}
        actions={moveActions}
        onClose={closeMenu}
      />
    );
  }

  const phoneActions = [
    { icon: Phone, title: 'Call', onPress: () => startCall(phone) },
    {
      icon: MessageSquare,
      title: 'Text a reminder',
      onPress: () =>
        composeText(phone, buildReminderText(entry, { businessName, today, formatDate })),
    },
  ];
  const actions = [
    {
      icon: ClipboardPen,
      title: 'Log job',
      onPress: () => navigation.navigate('NoteEditor', { customerId, serviceTypeId }),
    },
    ...(phone ? phoneActions : []),
    { icon: CalendarClock, title: 'Move date', onPress: () => onChange({ entry, step: 'move' }) },
    { icon: BellOff, tone: 'danger', title: 'Stop reminding', onPress: stopReminder },
  ];
  return (
    <ActionSheet
      title={getCustomerName(entry)}
      subtitle={subtitle}
      actions={actions}
      onClose={closeMenu}
    />
  );
}
