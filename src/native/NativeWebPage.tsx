import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { WebPageProps } from '../services/webPage';

// A URL outside this list would open in the browser without reaching `isOwnPage`.
const ALL_ORIGINS = ['*'];

export function NativeWebPage({
  ref,
  html,
  baseUrl,
  onMessage,
  onError,
  accessibilityLabel,
  style,
}: WebPageProps) {
  const webViewRef = useRef<WebView>(null);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: (message) => webViewRef.current?.postMessage(message),
    }),
    [],
  );

  // iOS also asks about the initial load, and may add a slash to `baseUrl`.
  function isOwnPage({ url }: { url: string }): boolean {
    return ['about:blank', baseUrl, `${baseUrl}/`].includes(url);
  }

  return (
    <WebView
      ref={webViewRef}
      source={{ html, baseUrl }}
      containerStyle={style}
      style={styles.page}
      accessibilityLabel={accessibilityLabel}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isOwnPage}
      scrollEnabled={false}
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onError={() => onError()}
      onContentProcessDidTerminate={() => onError()}
      onRenderProcessGone={() => onError()}
    />
  );
}

const styles = StyleSheet.create({
  // The default white background flashes before the page has loaded.
  page: { backgroundColor: 'transparent' },
});
