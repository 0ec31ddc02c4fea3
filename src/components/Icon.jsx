import { useTheme } from '../theme/ThemeProvider';

const FIXED_SIZE_STYLE = { flexShrink: 0 };

/** Draws the lucide component `icon`, hidden from screen readers, in the theme's `color`. */
export function Icon({ icon: LucideIcon, size = 20, color = 'text', strokeWidth = 2 }) {
  const { colors } = useTheme();
  return (
    <LucideIcon
      aria-hidden
      size={size}
      color={colors[color]}
      strokeWidth={strokeWidth}
      style={FIXED_SIZE_STYLE}
    />
  );
}
