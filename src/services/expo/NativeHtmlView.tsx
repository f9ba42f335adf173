import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

import type { HtmlViewProps } from '../printing';

export function NativeHtmlView({ html, accessibilityLabel }: HtmlViewProps): ReactElement {
  return (
    <WebView
      source={{ html }}
      accessibilityLabel={accessibilityLabel}
      javaScriptEnabled={false}
      // An address outside this list would open in the browser without reaching the callback below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => !url.startsWith('http')}
    />
  );
}
