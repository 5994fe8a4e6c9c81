import { render } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppProvider } from '@/context/AppContext';
import { LaunchScreen } from '@/screens/LaunchScreen';
import { fireElementEvent, getControl, getServices, phone, waitUntilSettled } from './support';

async function renderLaunchScreen(onCallForHelp = jest.fn()) {
  render(
    <SafeAreaProvider>
      <AppProvider services={getServices()}>
        <LaunchScreen onCallForHelp={onCallForHelp} />
      </AppProvider>
    </SafeAreaProvider>,
  );
  await waitUntilSettled();
}

test('the button acts on touch down, because Home may replace it before the release', async () => {
  const onCallForHelp = jest.fn();
  await renderLaunchScreen(onCallForHelp);

  await fireElementEvent(getControl('Call for help'), 'pressIn');

  expect(onCallForHelp).toHaveBeenCalledTimes(1);
});

test('the text is in the device language of the previous launch', async () => {
  phone.storage.values.set('cache/device-languages', 'ja,sk');

  await renderLaunchScreen();

  expect(getControl('Privolať pomoc')).toBeOnTheScreen();
});
