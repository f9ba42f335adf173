import type { ReactElement } from 'react';

import type { HtmlViewProps } from '@/services/printing';

export function BrowserHtmlView({ html, accessibilityLabel }: HtmlViewProps): ReactElement {
  // The sandbox blocks new windows, so a link that targets one does nothing.
  const inertHtml = html.replace('<head>', '<head><base target="_blank">');
  return (
    <iframe
      title={accessibilityLabel}
      sandbox="allow-same-origin"
      srcDoc={inertHtml}
      style={{ flex: 1, border: 0 }}
    />
  );
}
