import type { AppConfig } from '@/services/types';
import appConfig from '../../app.json';

/** No Slovak number starts with 000, so this SMS number cannot connect. */
export const FAKE_CONFIG: AppConfig = {
  version: appConfig.expo.version,
  patrolSmsNumber: '+421000000199',
};
