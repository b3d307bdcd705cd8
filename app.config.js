const {
  AndroidConfig,
  withAndroidManifest,
  withGradleProperties,
  withMainActivity,
} = require("expo/config-plugins");

const { version } = require("./package.json");

// The top of the dark look's gradient, so that the splash melts into the app.
const NAVY = "#08235C";

// Android installs an update only if this number has not gone down: 1.2.3 is 1002003.
const [major, minor, patch] = version
  .split(".")
  .map((part) => parseInt(part, 10));
const versionCode = major * 1_000_000 + minor * 1_000 + patch;

const ON_CREATE = "override fun onCreate(savedInstanceState: Bundle?) {";
const DROP_OLD_LINK = `
    val fromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || fromRecents) intent.data = null`;

// Android restores an activity with the link that first opened it, and JavaScript cannot
// tell that from a new scan: the morning's room card would open its room again at noon.
const withoutOldLinks = (config) =>
  withMainActivity(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(ON_CREATE))
      throw new Error("MainActivity's onCreate is not as expected");
    mod.modResults.contents = contents
      .replace(DROP_OLD_LINK, "")
      .replace(ON_CREATE, ON_CREATE + DROP_OLD_LINK);
    return mod;
  });

// The template's 512 MB of Metaspace may not see a release build through.
const withMoreGradleMemory = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      "org.gradle.jvmargs",
      "-Xmx4096m -XX:MaxMetaspaceSize=1024m",
    );
    return mod;
  });

// The camera permission implies both features, and a store would hide the app from tablets without them.
const withOptionalCamera = (config) =>
  withAndroidManifest(config, (mod) => {
    mod.modResults.manifest["uses-feature"] = [
      "android.hardware.camera",
      "android.hardware.camera.autofocus",
    ].map((name) => ({
      $: { "android:name": name, "android:required": "false" },
    }));
    return mod;
  });

module.exports = {
  name: "Boardwand",
  slug: "boardwand",
  version,
  platforms: ["android"],
  scheme: "boardwand",
  orientation: "default",
  // Anything else hides the phone's own setting from the "System" appearance.
  userInterfaceStyle: "automatic",
  backgroundColor: NAVY,
  icon: "./assets/icon.png",
  android: {
    package: "app.boardwand",
    versionCode,
    // Cloud backup would carry the monitor list off the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-foreground.png",
      backgroundImage: "./assets/adaptive-background.png",
      monochromeImage: "./assets/adaptive-monochrome.png",
      backgroundColor: NAVY,
    },
    // Declaring ACCESS_LOCAL_NETWORK below target 37 would bring a runtime prompt.
    permissions: [
      "android.permission.INTERNET",
      "android.permission.ACCESS_NETWORK_STATE",
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.CAMERA",
    ],
    // Expo adds these. The pickers, the share sheet and touch feedback need none of them.
    blockedPermissions: [
      "android.permission.VIBRATE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    withoutOldLinks,
    withMoreGradleMemory,
    withOptionalCamera,
    ["expo-dev-client", { addGeneratedScheme: false }],
    ["expo-image-picker", { microphonePermission: false }],
    [
      "expo-localization",
      { supportedLocales: ["en", "de", "fr", "es"], supportsRTL: false },
    ],
    [
      "expo-splash-screen",
      { image: "./assets/splash.png", imageWidth: 192, backgroundColor: NAVY },
    ],
  ],
};
