import { useNavigation } from '@react-navigation/native';

/** Returns a function that closes this screen. A second tap does not close the screen below. */
export function useGoBack() {
  const navigation = useNavigation();
  return function goBack() {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
