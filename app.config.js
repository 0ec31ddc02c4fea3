const { version } = require('./package.json');

const APPLICATION_ID = 'app.vanbook';

module.exports = {
  name: 'Vanbook',
  slug: 'vanbook',
  version,
  scheme: 'vanbook',
  orientation: 'portrait',
  ios: { bundleIdentifier: APPLICATION_ID },
  android: { package: APPLICATION_ID, allowBackup: false },
};
