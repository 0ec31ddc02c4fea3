import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useFormatters } from '../hooks/useFormatters';
import { useToday } from '../hooks/useToday';
import { getDueStatus } from '../utils/dueDates';
import { joinPresent } from '../utils/text';
import { Badge } from './Badge';

const BADGE_PROPS_BY_STATUS = {
  overdue: { tone: 'danger', icon: CircleAlert },
  soon: { tone: 'warning', icon: Clock },
};

/** Renders nothing unless `dueDate` is overdue or within DUE_SOON_DAY_COUNT days. */
export function DueBadge({ dueDate, serviceName }) {
  const today = useToday();
  const { formatDueLabel } = useFormatters();
  const badgeProps = dueDate && BADGE_PROPS_BY_STATUS[getDueStatus(dueDate, today)];
  if (!badgeProps) {
    return null;
  }
  return (
    <Badge {...badgeProps} label={joinPresent([serviceName, formatDueLabel(dueDate)], ' · ')} />
  );
}
