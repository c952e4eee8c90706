const PURPLE = '#7752CC';
const APP_ID = process.env.APP_ID || 'org.transom.app';

export default ({ config }) => ({
  ...config,
  name: 'Transom',
  slug: 'transom',
  scheme: 'transom',
  platforms: ['ios', 'android', 'web'],
  // Sideways, a phone's keyboard leaves a form no room.
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    // Children's records stay out of the phone's cloud backup.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: PURPLE },
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
  },
  web: { favicon: './assets/favicon.png', themeColor: PURPLE, output: 'single' },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 180, backgroundColor: PURPLE },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: PURPLE, defaultChannel: 'default' },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Transom uses the camera to add photos to notes and observations.',
        photosPermission: 'Transom adds the photos you choose to notes and observations.',
        microphonePermission: false,
      },
    ],
  ],
  experiments: { reactCompiler: true, baseUrl: '/app' },
});
