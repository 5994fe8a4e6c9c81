import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { createPhoneServices, PhoneRoot } from './PhoneRoot';
import { createPreview } from './preview/createPreview';
import { PreviewRoot } from './preview/PreviewRoot';

// Every platform may evaluate all of these modules, so they do nothing until they are called.
if (Platform.OS === 'web') {
  const preview = createPreview();
  registerRootComponent(() => <PreviewRoot preview={preview} />);
} else {
  const services = createPhoneServices();
  registerRootComponent(() => <PhoneRoot services={services} />);
}
