import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

const MAX_QUERY_LENGTH = 200;

export function SearchField({ label, placeholder, value, onChangeText }) {
  return (
    <TextField
      role="searchbox"
      label={label}
      isLabelHidden
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon icon={Search} color="textMuted" />}
      trailing={
        value ? (
          <IconButton isPlain icon={X} label="Clear search" onPress={() => onChangeText('')} />
        ) : null
      }
    />
  );
}
