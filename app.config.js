const { withXcodeProject } = require('expo/config-plugins');
const { version } = require('./package.json');
const colors = require('./src/theme/colors.json');

const APPLICATION_ID = 'app.vanbook';
const NAVY = colors.light.primary;

const PERMISSION_TEXTS = {
  camera: 'Vanbook uses the camera to add photos to your service notes.',
  photos: 'Vanbook adds the photos you choose to your service notes.',
  calendar:
    'Vanbook puts due dates in your calendar, and updates or removes them when they change.',
  contacts: 'Vanbook shows your contacts so you can choose which ones to add as customers.',
};

// Expo's template or a library declares each of these, and the app uses none.
const BLOCKED_ANDROID_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'WRITE_CONTACTS',
  'WRITE_EXTERNAL_STORAGE',
].map(name => `android.permission.${name}`);

// With SOURCEMAP_FILE, React Native's build phase moves the debug data out of the Hermes bundle and
// into that file. Android does so by default.
function withIosSourceMap(config) {
  return withXcodeProject(config, projectConfig => {
    const sourceMapPath = '"$(PROJECT_DIR)/main.jsbundle.map"';
    projectConfig.modResults.addBuildProperty('SOURCEMAP_FILE', sourceMapPath, 'Release');
    return projectConfig;
  });
}

module.exports = {
  name: 'Vanbook',
  slug: 'vanbook',
  version,
  scheme: 'vanbook',
  orientation: 'portrait',
  // The app sets the color scheme from its own theme; a fixed style would override that.
  userInterfaceStyle: 'automatic',
  backgroundColor: colors.light.background,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Local networking lets a development build reach Metro. Internet hosts need HTTPS.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      // Never shown, but App Store review requires it of any app that links the image picker.
      NSPhotoLibraryUsageDescription: PERMISSION_TEXTS.photos,
      // Without it, Save Image in the share sheet is missing or ends the app.
      NSPhotoLibraryAddUsageDescription: 'Vanbook saves the job photo you chose to your photos.',
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: false,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      backgroundColor: NAVY,
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
    },
  },
  plugins: [
    [
      'expo-calendar',
      { calendarPermission: PERMISSION_TEXTS.calendar, remindersPermission: false },
    ],
    [
      'expo-camera',
      {
        cameraPermission: PERMISSION_TEXTS.camera,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-contacts', { contactsPermission: PERMISSION_TEXTS.contacts }],
    // The interface is in English only, and its arrows do not mirror.
    ['expo-localization', { supportsRTL: false }],
    ['expo-navigation-bar', { enforceContrast: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 200, backgroundColor: NAVY },
    ],
    withIosSourceMap,
  ],
};
