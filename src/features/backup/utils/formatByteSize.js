/** Returns "612 MB" or "1.4 GB", in the decimal units of the phone's storage settings. */
export function formatByteSize(byteSize, formatNumber = String) {
  const megabyteCount = Math.max(Math.ceil(byteSize / 1e6), 1);
  return megabyteCount < 1000
    ? `${formatNumber(megabyteCount)} MB`
    : `${formatNumber(Math.ceil(megabyteCount / 100) / 10)} GB`;
}
