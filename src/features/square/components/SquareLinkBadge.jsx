export function SquareLinkBadge() {
  return null;
}
