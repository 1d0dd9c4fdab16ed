const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const METADATA = {
  // expo-notifications always links Firebase Messaging.
  firebase_messaging_auto_init_enabled: "false",
  firebase_data_collection_default_enabled: "false",
  "android.webkit.WebView.MetricsOptOut": "true",
};

// expo-notifications links ShortcutBadger, which requests these. The app sets no badge.
const BADGE_PERMISSIONS = [
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

function addMetadata(androidManifest) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(androidManifest);
  for (const [name, value] of Object.entries(METADATA)) {
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, value);
  }
}

/** Only expo-image-picker's camera needs this permission, and only up to Android 9 (API 28). */
function limitStoragePermission({ manifest }) {
  for (const { $: attributes } of manifest["uses-permission"] ?? []) {
    if (attributes["android:name"] !== "android.permission.WRITE_EXTERNAL_STORAGE") continue;
    attributes["android:maxSdkVersion"] = "28";
    attributes["tools:replace"] = "android:maxSdkVersion";
  }
}

module.exports = function withAndroidPrivacy(config) {
  const blockedConfig = AndroidConfig.Permissions.withBlockedPermissions(config, BADGE_PERMISSIONS);
  return withAndroidManifest(blockedConfig, (modConfig) => {
    addMetadata(modConfig.modResults);
    limitStoragePermission(modConfig.modResults);
    return modConfig;
  });
};
