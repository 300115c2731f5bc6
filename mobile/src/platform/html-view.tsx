import { WebView } from 'react-native-webview';
import type { HtmlViewProps } from './services.ts';

export function HtmlView({ html, label, onError }: HtmlViewProps) {
  return (
    <WebView
      accessibilityLabel={label}
      source={{ html }}
      javaScriptEnabled={false}
      textZoom={100}
      // The library opens a URL outside originWhitelist in the system browser, without asking.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      onError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}
