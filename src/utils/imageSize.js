/** Scales `size` down so that its long edge is at most `maxLongEdge`. Never enlarges. */
export function getScaledSize({ width, height }, maxLongEdge) {
  const scale = Math.min(1, maxLongEdge / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
