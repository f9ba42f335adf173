import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement, useMemo, type ReactElement } from 'react';

import { App } from '@/App';
import { createDeviceServices } from '@/services/expo/createDeviceServices';
import { useDeviceLocale } from '@/services/expo/deviceLocale';

const deviceServices = createDeviceServices();

function DeviceApp(): ReactElement {
  const locale = useDeviceLocale();
  const services = useMemo(() => ({ ...deviceServices, locale }), [locale]);
  return createElement(App, { services });
}

void preventAutoHideAsync();
registerRootComponent(DeviceApp);
