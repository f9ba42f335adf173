import { registerRootComponent } from 'expo';

import { App } from '@/App';

import { createBrowserServices } from '../standIns/createBrowserServices';
import { FIRST_DEVICE_ID } from '../standIns/deviceSettings';
import { DesktopPreview } from './DesktopPreview';
import { applyPendingSession } from './pendingSession';
import './phoneBehavior.css';
import './preview.css';
import { TestLoginBar } from './TestLoginBar';

const MAX_PHONE_WIDTH_PX = 600;

const isFramed = window.parent !== window;

async function startPhone(deviceId: string): Promise<void> {
  const services = createBrowserServices(deviceId);
  await applyPendingSession(deviceId, services);
  registerRootComponent(() => (
    <>
      <App services={services} />
      {!isFramed && <TestLoginBar deviceId={deviceId} />}
    </>
  ));
}

document.body.classList.toggle('framed', isFramed);

// DevicePanel names each frame after the device that it shows.
if (isFramed) void startPhone(window.name);
else if (window.innerWidth <= MAX_PHONE_WIDTH_PX) void startPhone(FIRST_DEVICE_ID);
else registerRootComponent(DesktopPreview);
