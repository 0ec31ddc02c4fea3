import Link from 'lucide-react-native/icons/link';
import { Badge } from '../../../components/Badge';
import { useActiveConnection } from '../hooks/useActiveConnection';

/** A user who neither has a link nor uses Square sees no badge. */
export function SquareLinkBadge({ customer }) {
  const connection = useActiveConnection();
  if (customer.squareCustomerId) {
    return <Badge icon={Link} label="Square linked" />;
  }
  return connection && <Badge tone="neutral" label="Not linked to Square" />;
}
