import Link from 'lucide-react-native/icons/link';
import { Badge } from '../../../components/Badge';
import { useActiveConnection } from '../hooks/useActiveConnection';

export function SquareLinkBadge({ customer }) {
  if (!useActiveConnection()) {
    return null;
  }
  return customer.squareCustomerId ? (
    <Badge icon={Link} label="Square linked" />
  ) : (
    <Badge tone="neutral" label="Not linked to Square" />
  );
}
