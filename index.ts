import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/App';
import { createDeviceServices } from '@/services/createDeviceServices';
import { defineFeedCheckTask } from '@/services/push/backgroundTask';

const { services, checkFeed } = createDeviceServices();

defineFeedCheckTask(checkFeed);
registerRootComponent(() => createElement(App, { services }));
