const path = require('node:path')
const { version } = require('./package.json')

const BUNDLE_ID = 'my.pulang.app'

// Declared by the template or by libraries. The system picker needs no storage permission, but the
// camera needs WRITE_EXTERNAL_STORAGE before Android 10.
const UNUSED_PERMISSIONS = ['ACCESS_WIFI_STATE', 'READ_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW']

// Share links open the app only on the https host that serves its association files.
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL
const linkHosts = serverUrl?.startsWith('https:') ? [new URL(serverUrl).host] : []

// iOS shows these in its permission prompts. The English ones are the plugins' options below.
const PERMISSION_TEXTS = {
  ms: {
    NSCameraUsageDescription: 'Pulang menggunakan kamera untuk mengambil foto haiwan.',
    NSPhotoLibraryUsageDescription:
      'Pulang menggunakan foto yang anda pilih untuk iklan, laporan dan sembang.',
    NSLocationWhenInUseUsageDescription:
      'Pulang menggunakan lokasi anda untuk menunjukkan haiwan dan klinik haiwan berdekatan.',
  },
  zh: {
    NSCameraUsageDescription: 'Pulang 使用相机为宠物拍照。',
    NSPhotoLibraryUsageDescription: 'Pulang 会将你选择的照片用于领养信息、启事和聊天。',
    NSLocationWhenInUseUsageDescription: 'Pulang 使用你的位置来显示附近的宠物和兽医。',
  },
}

module.exports = ({ projectRoot }) => {
  // Relative to the project being built, which may be a workspace that re-exports this file.
  const resolveAsset = (name) =>
    `./${path.relative(projectRoot, require.resolve(`./assets/${name}`))}`

  return {
    name: 'Pulang',
    slug: 'pulang',
    scheme: 'pulang',
    description: 'Pet adoption, lost-and-found and pet care for Malaysia',
    version,
    platforms: ['ios', 'android', 'web'],
    userInterfaceStyle: 'automatic',
    locales: { ms: { ios: PERMISSION_TEXTS.ms }, 'zh-Hans': { ios: PERMISSION_TEXTS.zh } },
    icon: resolveAsset('icon.png'),
    ios: {
      bundleIdentifier: BUNDLE_ID,
      supportsTablet: true,
      associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    },
    android: {
      package: BUNDLE_ID,
      adaptiveIcon: {
        foregroundImage: resolveAsset('adaptive-icon.png'),
        backgroundColor: '#FF715B',
      },
      blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
      intentFilters: linkHosts.map((host) => ({
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host, pathPrefix: '/share/' }],
      })),
    },
    web: { output: 'single', favicon: resolveAsset('favicon.png'), themeColor: '#FFF9F0' },
    plugins: [
      'expo-web-browser',
      '@rnmapbox/maps',
      '@react-native-community/datetimepicker',
      ['expo-localization', { supportedLocales: ['en', 'ms', 'zh-Hans'] }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: resolveAsset('splash-icon.png'),
          imageWidth: 128,
          backgroundColor: '#FFF9F0',
          dark: { backgroundColor: '#0D1117' },
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: 'Pulang uses the camera to photograph pets.',
          photosPermission:
            'Pulang uses the photos that you choose for listings, reports and chats.',
          microphonePermission: false,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: 'Pulang uses your location to show pets and vets near you.',
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
    ],
  }
}
