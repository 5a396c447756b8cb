const { existsSync } = require('node:fs');
const { join } = require('node:path');

const FIREBASE_FILES = { android: './google-services.json', ios: './GoogleService-Info.plist' };

/** Returns whether the build includes Crashlytics. Its config plugins need the files of both platforms. */
function hasFirebaseFiles() {
  const missingFiles = Object.values(FIREBASE_FILES).filter((file) => !existsSync(join(__dirname, file)));
  if (missingFiles.length === 1) {
    throw new Error(`${missingFiles[0]} is missing from mobile/. Add both Firebase files, or neither.`);
  }
  return missingFiles.length === 0;
}

module.exports = { FIREBASE_FILES, hasFirebaseFiles };
