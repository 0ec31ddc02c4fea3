import { Platform } from 'react-native';

// Required lazily, because some phone modules throw on import in a browser.
if (Platform.OS === 'web') {
  require('./browser/startPreview').startPreview();
} else {
  require('./startOnPhone').startOnPhone();
}
