import Contrast from 'lucide-react-native/icons/contrast';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ChoiceTile } from '../../../components/ChoiceTile';
import { Icon } from '../../../components/Icon';
import { useProfile } from '../../../hooks/useProfile';
import { useUpdateSetting } from '../../../hooks/useUpdateSetting';
import { FIELD_RADIUS } from '../../../theme/metrics';
import { createTypography } from '../../../theme/typography';

const THEME_OPTIONS = [
  { value: 'light', label: 'Light', icon: Sun },
  { value: 'dark', label: 'Dark', icon: Moon },
  { value: 'contrast', label: 'High contrast', icon: Contrast },
];

const FONT_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'serif', label: 'Serif' },
  { value: 'large', label: 'Large' },
].map(option => ({ ...option, sampleStyle: createTypography(option.value).name }));

function OptionRow({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map(option => (
        <ChoiceTile
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.tile}
        >
          {color => (
            <>
              {option.icon ? (
                <Icon icon={option.icon} color={color} />
              ) : (
                <AppText variant="name" color={color} style={option.sampleStyle}>
                  Aa
                </AppText>
              )}
              <AppText variant="captionStrong" color={color} style={styles.label}>
                {option.label}
              </AppText>
            </>
          )}
        </ChoiceTile>
      ))}
    </View>
  );
}

export function AppearanceCard() {
  const profile = useProfile();
  const updateSetting = useUpdateSetting();
  return (
    <Card style={styles.card}>
      <OptionRow
        label="Theme"
        options={THEME_OPTIONS}
        value={profile.theme}
        onChange={theme => updateSetting({ theme })}
      />
      <OptionRow
        label="Font"
        options={FONT_OPTIONS}
        value={profile.font}
        onChange={font => updateSetting({ font })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  row: { flexDirection: 'row', gap: 8 },
  tile: {
    flex: 1,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: 8,
    borderRadius: FIELD_RADIUS,
  },
  label: { textAlign: 'center' },
});
