const { name, slug, version, scheme, ios, android } = require('../app.config');

// The dev server builds no native project. It would resolve the icons' paths against this directory.
module.exports = {
  name,
  slug,
  version,
  scheme,
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
};
