import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { PhoneRoot } from './PhoneRoot';
import { PreviewRoot } from './preview/PreviewRoot';

// With inline requires, only the chosen root's module is evaluated.
registerRootComponent(Platform.OS === 'web' ? PreviewRoot : PhoneRoot);
