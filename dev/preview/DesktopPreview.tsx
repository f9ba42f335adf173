import { useState, type ReactElement } from 'react';

import { FIRST_DEVICE_ID, SECOND_DEVICE_ID } from '../standIns/deviceSettings';
import { DevicePanel } from './DevicePanel';

export function DesktopPreview(): ReactElement {
  const [showsSecondDevice, setShowsSecondDevice] = useState(false);

  return (
    <main className="desktop-preview">
      <header>
        <h1>Branchline preview</h1>
        <button onClick={() => setShowsSecondDevice(!showsSecondDevice)}>
          {showsSecondDevice ? 'Hide the second phone' : 'Add a second phone'}
        </button>
      </header>
      <div className="devices">
        <DevicePanel deviceId={FIRST_DEVICE_ID} title="Phone 1" />
        {showsSecondDevice && <DevicePanel deviceId={SECOND_DEVICE_ID} title="Phone 2" />}
      </div>
    </main>
  );
}
