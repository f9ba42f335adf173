import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/App';
import { createDeviceServices } from '@/services/expo/createDeviceServices';

const services = createDeviceServices();

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
