import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.verticalvideocamera';
const BACKGROUND_COLOR = '#000000';

const USAGE_DESCRIPTIONS = {
  NSCameraUsageDescription: 'The camera records your videos and photos. They stay on this phone.',
  NSMicrophoneUsageDescription: 'The microphone records the sound of your videos.',
  NSPhotoLibraryAddUsageDescription: 'Your videos and photos are saved to your photo library.',
  NSSpeechRecognitionUsageDescription:
    'The teleprompter follows your voice. Speech is recognized on this phone and is never sent anywhere.',
  // The app never requests these two, but App Store review requires them for APIs that Expo links.
  NSMotionUsageDescription: 'Motion keeps the camera upright and shows the horizon level.',
  NSPhotoLibraryUsageDescription: 'The app opens only the videos that you choose.',
};

const REQUIRED_REASONS_BY_API_CATEGORY = {
  // Showing the minutes left; checking for space before a write.
  DiskSpace: ['85F4.1', 'E174.1'],
  // Files in the app's container; files in a directory that the user picked.
  FileTimestamp: ['C617.1', '3B52.1'],
  // Measuring elapsed time.
  SystemBootTime: ['35F9.1'],
  // The app's own preferences.
  UserDefaults: ['CA92.1'],
};

const config: ExpoConfig = {
  name: 'Vertical Video Camera',
  slug: 'vertical-video-camera',
  version: '0.1.0',
  scheme: 'verticalcamera',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    deploymentTarget: '18.0',
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    infoPlist: USAGE_DESCRIPTIONS,
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_REASONS_BY_API_CATEGORY).map(
        ([category, reasons]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: reasons,
        }),
      ),
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    permissions: [
      'android.permission.CAMERA',
      'android.permission.RECORD_AUDIO',
      // Without it, expo-sensors samples at 5 Hz on Android 12 and later.
      'android.permission.HIGH_SAMPLING_RATE_SENSORS',
    ],
    blockedPermissions: [
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-build-properties', { android: { minSdkVersion: 29 } }],
    ['expo-media-library', { granularPermissions: [] }],
    ['expo-screen-orientation', { initialOrientation: 'DEFAULT' }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
    ],
    'expo-iap',
    './plugins/with-android-privacy.js',
    './plugins/with-detection-models.js',
  ],
};

export default config;
