import type { ConfigContext, ExpoConfig } from 'expo/config';

const UNUSED_PERMISSIONS = [
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

/** blockedPermissions applies to every Gradle variant, so a build that loads from Metro sets APP_VARIANT=development. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const isDevelopmentBuild = process.env.APP_VARIANT === 'development';
  const blockedPermissions = isDevelopmentBuild
    ? UNUSED_PERMISSIONS
    : [...UNUSED_PERMISSIONS, 'android.permission.INTERNET'];
  return { ...config, android: { ...config.android, blockedPermissions } };
}
