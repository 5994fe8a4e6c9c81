import type { ReactNode } from 'react';
import { View } from 'react-native';
import { dialer } from '@/services/dialer';
import { linkOpener } from '@/services/linkOpener';
import { notificationDisplay } from '@/services/notificationDisplay';
import { smsComposer } from '@/services/smsComposer';
import { WebViewMapHost } from '@/services/WebViewMapHost';
import { layout } from '@/theme/layout';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { DevApp } from './DevApp';
import { ControlPanel } from './panel/ControlPanel';
import { PanelDrawer } from './panel/PanelDrawer';
import { createDevServices, type DevServices } from './simulation/createDevServices';

export function createPhoneServices(): DevServices {
  return createDevServices({
    dialer,
    smsComposer,
    linkOpener,
    notifications: notificationDisplay,
    MapHost: WebViewMapHost,
  });
}

export function PhoneRoot({ services }: { services: DevServices }): ReactNode {
  return (
    <View style={layout.fill}>
      <DevApp services={services} />
      <ThemeProvider>
        <PanelDrawer>
          <ControlPanel push={services.push} />
        </PanelDrawer>
      </ThemeProvider>
    </View>
  );
}
