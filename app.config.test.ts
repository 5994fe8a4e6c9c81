import { spawnSync, type SpawnSyncReturns } from 'node:child_process';
import type { ExpoConfig } from 'expo/config';
import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';
import createConfig from './app.config';
import permissionTexts from './plugins/permissionTexts.json';

type IntrospectedConfig = ExpoConfig & {
  _internal: {
    modResults: {
      android: { manifest: AndroidManifest };
      ios: { infoPlist: InfoPlist; entitlements: Record<string, unknown> };
    };
  };
};

const SETTINGS = { FEED_BASE_URL: 'https://feed.example/v1', PATROL_SMS_NUMBER: '+421900000000' };

function runExpoConfig(): SpawnSyncReturns<string> {
  const args = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, ...SETTINGS, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return spawnSync(process.execPath, args, { cwd: __dirname, env, encoding: 'utf8' });
}

describe('release settings', () => {
  function evaluateConfig(env: Partial<NodeJS.ProcessEnv>): ExpoConfig {
    jest.replaceProperty(process, 'env', { NODE_ENV: 'production', ...env });
    return createConfig({
      config: {},
      projectRoot: __dirname,
      staticConfigPath: null,
      packageJsonPath: null,
    });
  }

  afterEach(() => jest.restoreAllMocks());

  it.each(Object.keys(SETTINGS))('refuses a production build without %s', (name) => {
    expect(() => evaluateConfig({ ...SETTINGS, [name]: '' })).toThrow(`needs ${name}.`);
  });

  it.each(['android', 'ios'])('refuses the %s prebuild without the settings', async (platform) => {
    const { mods } = evaluateConfig({ NODE_ENV: 'development' }) as ExpoConfig & {
      mods: Record<string, { dangerous: (config: object) => Promise<unknown> }>;
    };

    await expect(mods[platform]?.dangerous({ modRequest: {} })).rejects.toThrow(
      'needs FEED_BASE_URL and PATROL_SMS_NUMBER',
    );
  });

  it('needs no setting outside a production build', () => {
    expect(evaluateConfig({ NODE_ENV: 'development' }).extra).toEqual({});
  });

  it.each([
    ['FEED_BASE_URL', 'http://feed.example', 'must start with https://'],
    ['FEED_BASE_URL', 'feed.example', 'must be a URL'],
    ['PATROL_SMS_NUMBER', 'patrol', 'must be a phone number'],
    ['PATROL_SMS_NUMBER', '112', 'must not be 112'],
    ['PATROL_SMS_NUMBER', '+1 12', 'must not be 112'],
  ])('rejects %s=%s', (name, value, expectedMessage) => {
    expect(() => evaluateConfig({ ...SETTINGS, [name]: value })).toThrow(
      `${name} ${expectedMessage}`,
    );
  });

  it('removes the formatting of the SMS number', () => {
    const config = evaluateConfig({ ...SETTINGS, PATROL_SMS_NUMBER: '+421 900-000 000' });

    expect(config.extra?.patrolSmsNumber).toBe('+421900000000');
  });
});

describe('resolved native configuration', () => {
  let config: IntrospectedConfig;

  beforeAll(() => {
    const { status, stdout, stderr } = runExpoConfig();
    if (status !== 0) throw new Error(`expo config exited with status ${status}: ${stderr}`);
    config = JSON.parse(stdout);
  });

  const getManifest = () => config._internal.modResults.android.manifest.manifest;
  const getApplicationAttributes = () => getManifest().application?.[0]?.$;
  const getInfoPlist = () => config._internal.modResults.ios.infoPlist;

  function getAndroidPermissions({ isBlocked }: { isBlocked: boolean }): string[] {
    return (getManifest()['uses-permission'] ?? [])
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  }

  it('exposes the settings to expo-constants', () => {
    expect(config.extra).toEqual({
      feedBaseUrl: SETTINGS.FEED_BASE_URL,
      patrolSmsNumber: SETTINGS.PATROL_SMS_NUMBER,
    });
  });

  it('declares only foreground location, internet and vibration on Android', () => {
    expect(getAndroidPermissions({ isBlocked: false })).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  it.each(['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'])(
    'blocks the %s permission',
    (permission) => {
      expect(getAndroidPermissions({ isBlocked: true })).toContain(permission);
    },
  );

  it('turns off Android cloud backup', () => {
    expect(getApplicationAttributes()?.['android:allowBackup']).toBe('false');
  });

  it('references the rules that turn off Android device transfer', () => {
    expect(getApplicationAttributes()?.['android:dataExtractionRules']).toBe(
      '@xml/data_extraction_rules',
    );
  });

  it('turns off cleartext traffic on Android', () => {
    expect(getApplicationAttributes()?.['android:usesCleartextTraffic']).toBe('false');
  });

  it('turns off cleartext traffic on iOS', () => {
    expect(getInfoPlist().NSAppTransportSecurity).toMatchObject({ NSAllowsArbitraryLoads: false });
  });

  it('embeds both weights of Inter on iOS', () => {
    expect(getInfoPlist().UIAppFonts).toEqual(['Inter_400Regular.ttf', 'Inter_500Medium.ttf']);
  });

  it('asks for location on iOS only while the app is in use', () => {
    const locationKeys = Object.keys(getInfoPlist()).filter((key) => key.startsWith('NSLocation'));

    expect(locationKeys).toEqual(['NSLocationWhenInUseUsageDescription']);
  });

  it('has only the iOS background modes of the feed check', () => {
    expect(getInfoPlist().UIBackgroundModes).toEqual(['fetch', 'processing']);
  });

  it('has no push entitlement', () => {
    expect(config._internal.modResults.ios.entitlements).not.toHaveProperty('aps-environment');
  });

  it('declares no tracking and no collection in the iOS privacy manifest', () => {
    expect(config.ios?.privacyManifests).toEqual({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  it('turns off over-the-air updates', () => {
    expect(config.updates).toEqual({ enabled: false });
  });

  it.each(['sk', 'cs', 'de', 'hu', 'pl'] as const)(
    'translates every iOS permission text into %s',
    (language) => {
      const englishTexts = Object.entries(getInfoPlist()).filter(([key]) =>
        key.endsWith('UsageDescription'),
      );

      expect(config.locales?.[language]).toEqual(permissionTexts[language]);
      for (const [key, englishText] of englishTexts) {
        expect(permissionTexts[language].ios).toHaveProperty(key);
        expect(permissionTexts[language].ios).not.toHaveProperty(key, englishText);
      }
    },
  );
});
