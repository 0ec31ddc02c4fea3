import { useState } from 'react';
import { Platform, TextInput, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { createStylesHook } from '../theme/createStylesHook';
import { FIELD_RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';

// Android paints selectionColor behind the text as given. iOS lightens it and uses it for the caret.
const SELECTION_ALPHA = Platform.OS === 'android' ? '55' : 'ff';

/**
 * A labelled TextInput with its `error` or `hint` below. `leading` and `trailing` are elements
 * inside the border. With `isLabelHidden` only screen readers get the label.
 */
export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  leading,
  trailing,
  onBlur,
  style,
  ...inputProps
}) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // A multiline field whose return key submits holds one line of text, which wraps.
  const isTextArea = inputProps.multiline && inputProps.submitBehavior !== 'submit';
  useAnnouncement(error);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="detailStrong">
          {label}
        </AppText>
      )}
      <View style={[styles.box, isFocused && styles.focused, error && styles.invalid]}>
        {leading && <View style={styles.leading}>{leading}</View>}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          selectionHandleColor={colors.accent}
          selectionColor={`${colors.accent}${SELECTION_ALPHA}`}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, isTextArea && styles.textArea]}
        />
        {trailing}
      </View>
      {error || hint ? (
        <AppText variant="detail" color={error ? 'danger' : 'textMuted'}>
          {error || hint}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, surface, typography, fontScale }) => {
  // iOS misaligns the text of a single-line TextInput that has a lineHeight.
  const { lineHeight, ...inputFont } = typography.body;
  return {
    field: { gap: 6 },
    box: {
      ...surface,
      flexDirection: 'row',
      alignItems: 'center',
      borderColor: colors.inputBorder,
      borderRadius: FIELD_RADIUS,
    },
    focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
    invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
    leading: { paddingLeft: 14 },
    input: {
      ...inputFont,
      flex: 1,
      minWidth: 0,
      minHeight: 48,
      paddingHorizontal: 14,
      paddingVertical: 12,
      color: colors.text,
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
    textArea: { lineHeight, minHeight: 94 * fontScale, textAlignVertical: 'top' },
  };
});
