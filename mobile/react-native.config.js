const { hasFirebaseFiles } = require('./firebaseFiles');

const UNLINKED = { platforms: { android: null, ios: null } };

module.exports = {
  dependencies: hasFirebaseFiles()
    ? {}
    : { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED },
};
