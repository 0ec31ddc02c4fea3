import { AppText } from './AppText';

/** A muted secondary line, or nothing when `text` is absent or empty. */
export function DetailText({ text }) {
  return text ? (
    <AppText variant="detail" color="textMuted">
      {text}
    </AppText>
  ) : null;
}
