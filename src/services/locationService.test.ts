import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { locationService } from './locationService';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const { GRANTED, DENIED, UNDETERMINED } = Location.PermissionStatus;
const library = jest.mocked(Location);
const isAndroid = Platform.OS === 'android';
const NOW = Date.parse('2026-05-01T08:00:00Z');
const UNKNOWN_MEASUREMENT = isAndroid ? 0 : -1;
const removeWatch = jest.fn();

function setPermission(status: Location.PermissionStatus, { isPrecise = true } = {}) {
  library.getForegroundPermissionsAsync.mockResolvedValue({
    status,
    granted: status === GRANTED,
    canAskAgain: true,
    expires: 'never',
    ...(isAndroid
      ? { android: { accuracy: isPrecise ? 'fine' : 'coarse' } }
      : { ios: { scope: 'whenInUse', accuracy: isPrecise ? 'full' : 'reduced' } }),
  });
}

function createLocation(coords: Partial<Location.LocationObjectCoords> = {}, timestamp = NOW) {
  const defaults = { latitude: 48.3, longitude: 17.5, accuracy: 8, speed: 25, heading: 40 };
  return { coords: { ...defaults, altitude: 130, altitudeAccuracy: 5, ...coords }, timestamp };
}

function startWatch() {
  const onFix = jest.fn();
  const unsubscribe = locationService.watchFixes(1000, onFix);
  const [options, reportLocation] = library.watchPositionAsync.mock.lastCall!;
  return { onFix, unsubscribe, options, reportLocation };
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({ now: NOW });
  library.hasServicesEnabledAsync.mockResolvedValue(true);
  library.watchPositionAsync.mockResolvedValue({ remove: removeWatch });
});

afterEach(() => jest.useRealTimers());

describe('access', () => {
  it.each([GRANTED, DENIED, UNDETERMINED])('reports the permission status %s', async (status) => {
    setPermission(status);

    expect(await locationService.getAccess()).toBe(status);
  });

  it('reports a permission without precise location as approximate', async () => {
    setPermission(GRANTED, { isPrecise: false });

    expect(await locationService.getAccess()).toBe('approximate');
  });

  it('reports the GPS switch before the permission', async () => {
    setPermission(DENIED);
    library.hasServicesEnabledAsync.mockResolvedValue(false);

    expect(await locationService.getAccess()).toBe('disabled');
  });

  it('returns the access that holds after the prompt', async () => {
    setPermission(UNDETERMINED);
    library.requestForegroundPermissionsAsync.mockImplementation(() => {
      setPermission(GRANTED);
      return library.getForegroundPermissionsAsync();
    });

    expect(await locationService.requestAccess()).toBe('granted');
  });
});

describe('watchFixes', () => {
  it('asks for precise fixes of a stopped car, with no system dialog', () => {
    expect(startWatch().options).toEqual({
      accuracy: Location.Accuracy.High,
      timeInterval: 1000,
      distanceInterval: 0,
      mayShowUserSettingsDialog: false,
    });
  });

  it('converts a location to a fix with the speed in km/h', () => {
    const { onFix, reportLocation } = startWatch();

    reportLocation(createLocation());

    expect(onFix.mock.calls).toEqual([
      [{ lat: 48.3, lon: 17.5, accuracyM: 8, speedKmh: 90, timestamp: NOW }],
    ]);
  });

  it('reports an unknown speed as null', () => {
    const { onFix, reportLocation } = startWatch();

    reportLocation(createLocation({ speed: UNKNOWN_MEASUREMENT }));

    expect(onFix).toHaveBeenCalledWith(expect.objectContaining({ speedKmh: null }));
  });

  it('treats a measurement of 0 as unknown on Android only', () => {
    const { onFix, reportLocation } = startWatch();
    const expectedValue = isAndroid ? null : 0;

    reportLocation(createLocation({ speed: 0, accuracy: 0 }));

    expect(onFix).toHaveBeenCalledWith(
      expect.objectContaining({ speedKmh: expectedValue, accuracyM: expectedValue }),
    );
  });

  it('drops a location with a negative accuracy', () => {
    const { onFix, reportLocation } = startWatch();

    reportLocation(createLocation({ accuracy: -1 }));

    expect(onFix).not.toHaveBeenCalled();
  });

  it('uses the receipt time on Android and the reported time on iOS', () => {
    const { onFix, reportLocation } = startWatch();
    const reportedTime = NOW - 120_000;

    reportLocation(createLocation({}, reportedTime));

    expect(onFix).toHaveBeenCalledWith(
      expect.objectContaining({ timestamp: isAndroid ? NOW : reportedTime }),
    );
  });

  it('removes a watch that starts after the unsubscribe', async () => {
    startWatch().unsubscribe();
    await jest.runAllTimersAsync();

    expect(removeWatch).toHaveBeenCalledTimes(1);
  });

  it('delivers no fix after the unsubscribe', () => {
    const { onFix, reportLocation, unsubscribe } = startWatch();

    unsubscribe();
    reportLocation(createLocation());

    expect(onFix).not.toHaveBeenCalled();
  });

  it('ignores a watch that fails to start', async () => {
    library.watchPositionAsync.mockRejectedValue(new Error('Not authorized'));

    startWatch().unsubscribe();
    await jest.runAllTimersAsync();

    expect(removeWatch).not.toHaveBeenCalled();
  });
});

describe('getCurrentFix', () => {
  it('resolves with a fix', async () => {
    library.getCurrentPositionAsync.mockResolvedValue(createLocation());

    expect(await locationService.getCurrentFix()).toMatchObject({ lat: 48.3, lon: 17.5 });
  });

  it('accepts a cached fix of at most one second', async () => {
    library.getCurrentPositionAsync.mockResolvedValue(createLocation());

    await locationService.getCurrentFix();

    expect(library.getCurrentPositionAsync.mock.lastCall?.[0]?.timeInterval).toBe(1000);
  });

  it('rejects a location with a negative accuracy', async () => {
    library.getCurrentPositionAsync.mockResolvedValue(createLocation({ accuracy: -1 }));

    await expect(locationService.getCurrentFix()).rejects.toThrow('accuracy is -1');
  });
});
