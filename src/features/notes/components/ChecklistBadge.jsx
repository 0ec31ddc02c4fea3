import Check from 'lucide-react-native/icons/check';
import { Badge } from '../../../components/Badge';
import { countDoneItems } from '../utils/checklist';

export function ChecklistBadge({ checklist }) {
  if (checklist.length === 0) {
    return null;
  }
  const doneCount = countDoneItems(checklist);
  const completeProps = doneCount === checklist.length && { icon: Check, tone: 'success' };
  return <Badge label={`${doneCount}/${checklist.length}`} {...completeProps} />;
}
