import { execFileSync } from 'node:child_process';

function runJsonCommand(args, variables = {}) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...variables };
  return JSON.parse(execFileSync('npx', [...args, '--json'], { env, encoding: 'utf8' }));
}

function introspectConfig(appVariant) {
  const { android, ios } = runJsonCommand(['expo', 'config', '--type', 'introspect'], { APP_VARIANT: appVariant })
    ._internal.modResults;
  return { manifest: android.manifest.manifest, infoPlist: ios.infoPlist };
}

function listPermissions(manifest, { isRemoved }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

describe('a release build', () => {
  const { manifest, infoPlist } = introspectConfig('production');
  const [application] = manifest.application;

  it('requests only the audio-settings and vibration permissions', () => {
    expect(listPermissions(manifest, { isRemoved: false })).toEqual(['MODIFY_AUDIO_SETTINGS', 'VIBRATE']);
  });

  it('removes the permissions that libraries would merge in', () => {
    expect(listPermissions(manifest, { isRemoved: true })).toEqual([
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('turns off Android backup and device transfer', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it('keeps the activity through a density change', () => {
    expect(application.activity[0].$['android:configChanges'].split('|')).toContain('density');
  });

  it('has no iOS usage description', () => {
    expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  });

  it('has no iOS background mode', () => {
    expect(infoPlist.UIBackgroundModes ?? []).toEqual([]);
  });
});

it('lets a development build reach Metro', () => {
  expect(listPermissions(introspectConfig('development').manifest, { isRemoved: false })).toContain('INTERNET');
});

it('autolinks the fold posture module on Android', () => {
  const { modules } = runJsonCommand(['expo-modules-autolinking', 'resolve', '--platform', 'android']);
  expect(JSON.stringify(modules)).toContain('app.queenright.foldposture.FoldPostureModule');
});
