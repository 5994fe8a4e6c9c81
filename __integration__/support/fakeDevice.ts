import type { DeviceService } from '@/services/types';

export interface FakeDevice extends DeviceService {
  languageCodes: string[];
  keepAwakeCount: number;
  hapticCount: number;
  imageCacheClearCount: number;
}

export function createFakeDevice(): FakeDevice {
  let uuidCount = 0;
  const device: FakeDevice = {
    languageCodes: ['en'],
    keepAwakeCount: 0,
    hapticCount: 0,
    imageCacheClearCount: 0,
    getLanguageCodes: () => device.languageCodes,
    createUuid: () => `uuid-${++uuidCount}`,
    keepScreenAwake() {
      device.keepAwakeCount++;
      return () => void device.keepAwakeCount--;
    },
    playHaptic: () => void device.hapticCount++,
    clearImageCache: async () => void device.imageCacheClearCount++,
  };
  return device;
}
