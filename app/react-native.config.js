const { existsSync } = require('node:fs');
const path = require('node:path');

const FIREBASE_FILES = {
  android: 'android/app/google-services.json',
  ios: 'ios/TopUp/GoogleService-Info.plist',
};

// Firebase cannot start without its config file, so it is linked only beside one.
const firebase = {
  platforms: Object.fromEntries(
    Object.entries(FIREBASE_FILES)
      .filter(([, file]) => !existsSync(path.join(__dirname, file)))
      .map(([platform]) => [platform, null])
  ),
};

module.exports = {
  assets: ['./assets/fonts'],
  dependencies: {
    '@react-native-firebase/app': firebase,
    '@react-native-firebase/crashlytics': firebase,
  },
};
