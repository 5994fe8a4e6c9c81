import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withDangerousMod, type ConfigPlugin, type Mod } from 'expo/config-plugins';
import * as v from 'valibot';
import staticConfig from './app.json';
import permissionTexts from './plugins/permissionTexts.json';

const BRAND_COLOR = '#2F59D6';
const EMERGENCY_NUMBER = '112';

const SETTING_SCHEMAS = {
  FEED_BASE_URL: v.pipe(
    v.string(),
    v.url('must be a URL'),
    v.startsWith('https://', 'must start with https://'),
  ),
  PATROL_SMS_NUMBER: v.pipe(
    v.string(),
    v.transform((text) => text.replace(/[\s()-]/g, '')),
    v.regex(/^\+?\d{3,15}$/, 'must be a phone number'),
    v.check((number) => number.replace('+', '') !== EMERGENCY_NUMBER, 'must not be 112'),
  ),
};

type SettingName = keyof typeof SETTING_SCHEMAS;

/** Returns undefined for an unset variable, and throws for an invalid one. */
function readSetting(name: SettingName): string | undefined {
  const value = process.env[name]?.trim();
  if (!value) return undefined;
  const result = v.safeParse(SETTING_SCHEMAS[name], value);
  if (!result.success) throw new Error(`${name} ${result.issues[0].message}, received "${value}".`);
  return result.output;
}

function assertSettingsPresent(): void {
  const missingNames = Object.keys(SETTING_SCHEMAS).filter((name) => !process.env[name]?.trim());
  if (missingNames.length > 0) {
    throw new Error(
      `A production build needs ${missingNames.join(' and ')}. See docs/releasing.md.`,
    );
  }
}

/** `expo prebuild` runs with NODE_ENV=development, and is the only command that runs these mods. */
const withPrebuildCheck: ConfigPlugin = (config) => {
  const checkSettings: Mod<unknown> = (modConfig) => {
    assertSettingsPresent();
    return modConfig;
  };
  const androidConfig = withDangerousMod(config, ['android', checkSettings]);
  return withDangerousMod(androidConfig, ['ios', checkSettings]);
};

const PLUGINS: ExpoConfig['plugins'] = [
  './plugins/withoutCleartextTraffic',
  './plugins/withoutDeviceTransfer',
  './plugins/withoutPushEntitlement',
  ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
  'expo-background-task',
  [
    'expo-font',
    {
      fonts: [
        './node_modules/@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
        './node_modules/@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf',
      ],
    },
  ],
  ['expo-localization', { supportedLocales: Object.keys(permissionTexts) }],
  [
    'expo-location',
    {
      locationWhenInUsePermission: permissionTexts.en.ios.NSLocationWhenInUseUsageDescription,
      locationAlwaysPermission: false,
      locationAlwaysAndWhenInUsePermission: false,
      // The app never asks for motion data, but App Store upload fails without this text.
      motionUsagePermission: permissionTexts.en.ios.NSMotionUsageDescription,
    },
  ],
  [
    'expo-splash-screen',
    {
      image: './assets/splash-icon.png',
      imageWidth: 112,
      backgroundColor: '#F5F7FB',
      dark: { image: './assets/splash-icon.png', backgroundColor: '#0D1320' },
    },
  ],
];

/** Adds the settings and every value with a file path to app.json, which the dev entry shares. */
export default function createConfig({ config }: ConfigContext): ExpoConfig {
  if (process.env.NODE_ENV === 'production') assertSettingsPresent();

  return withPrebuildCheck({
    ...config,
    name: staticConfig.expo.name,
    slug: staticConfig.expo.slug,
    platforms: ['android', 'ios'],
    icon: './assets/icon.png',
    android: {
      ...config.android,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: BRAND_COLOR,
      },
    },
    locales: permissionTexts,
    plugins: PLUGINS,
    extra: {
      feedBaseUrl: readSetting('FEED_BASE_URL'),
      patrolSmsNumber: readSetting('PATROL_SMS_NUMBER'),
    },
  });
}
