const { withAppBuildGradle } = require('expo/config-plugins');

const signingBlock = `
// A release is signed with the key in ANDROID_KEYSTORE, or else left unsigned. It never uses the debug key.
android {
    def keystore = System.getenv('ANDROID_KEYSTORE')
    signingConfigs {
        release {
            if (keystore) {
                storeFile file(keystore)
                storePassword System.getenv('ANDROID_KEYSTORE_PASSWORD')
                keyAlias System.getenv('ANDROID_KEY_ALIAS')
                keyPassword System.getenv('ANDROID_KEY_PASSWORD')
            }
        }
    }
    buildTypes.release.signingConfig = keystore ? signingConfigs.release : null
}
`;

const DEBUG_KEY_IN_RELEASE = /(release \{\n)(?: *\/\/.*\n)* *signingConfig signingConfigs\.debug\n/;

module.exports = (config) =>
  withAppBuildGradle(config, (gradle) => {
    const { contents } = gradle.modResults;
    if (!contents.includes(signingBlock))
      gradle.modResults.contents = contents.replace(DEBUG_KEY_IN_RELEASE, '$1') + signingBlock;
    return gradle;
  });
