const appConfig = require('../app.config');

// Native settings come from the development build, which is made from the
// repository root. This project root only serves JavaScript and media.
const {name, orientation, scheme, slug, userInterfaceStyle, version} =
  appConfig;

module.exports = {
  name,
  orientation,
  scheme,
  slug,
  userInterfaceStyle,
  version,
  platforms: [...appConfig.platforms, 'web'],
  ios: {bundleIdentifier: appConfig.ios.bundleIdentifier},
  android: {package: appConfig.android.package},
  web: {favicon: '../assets/icon.png'},
};
