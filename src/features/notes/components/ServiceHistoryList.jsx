export function ServiceHistoryList({ header }) {
  return header;
}
