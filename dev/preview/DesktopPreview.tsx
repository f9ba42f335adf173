import { useFonts } from 'expo-font';
import { useState, type ReactElement } from 'react';
import { SvgXml } from 'react-native-svg';

import { CoverScene } from '@/components/covers/CoverScene';
import { renderLogoSvg } from '@/components/covers/renderLogoSvg';
import { darkColors } from '@/theme/colors';
import { fontAssets } from '@/theme/fontAssets';

import { FIRST_DEVICE_ID, SECOND_DEVICE_ID } from '../standIns/deviceSettings';
import { DevicePanel } from './DevicePanel';

export function DesktopPreview(): ReactElement {
  useFonts(fontAssets);
  const [showsSecondDevice, setShowsSecondDevice] = useState(false);

  return (
    <>
      <CoverScene sceneName="forest" paletteName="moonlight" />
      <main className="desktop-preview">
        <header>
          <SvgXml
            aria-hidden
            xml={renderLogoSvg(darkColors.text, darkColors.accent)}
            width={24}
            height={24}
          />
          <h1>
            Branchline <small>Browser preview</small>
          </h1>
          <button onClick={() => setShowsSecondDevice(!showsSecondDevice)}>
            {showsSecondDevice ? 'Hide the second phone' : 'Add a second phone'}
          </button>
        </header>
        <div className="devices">
          <DevicePanel deviceId={FIRST_DEVICE_ID} title="Phone 1" />
          {showsSecondDevice && <DevicePanel deviceId={SECOND_DEVICE_ID} title="Phone 2" />}
        </div>
      </main>
    </>
  );
}
