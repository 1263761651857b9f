import {
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import type { WebPageProps } from '../../src/services/webPage';

const BRIDGE_SCRIPT =
  '<script>window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, "*") };</script>';
const FRAME_STYLE = { flex: 1, border: 0 };

/** An iframe with the message bridge of react-native-webview. */
export function StandInWebPage({
  ref,
  html,
  onMessage,
  accessibilityLabel,
  style,
}: WebPageProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(ref, () => ({
    postMessage: (message) =>
      frameRef.current?.contentWindow?.postMessage(message, '*'),
  }));
  useEffect(() => {
    function handleMessage(event: MessageEvent<string>): void {
      if (event.source === frameRef.current?.contentWindow) {
        onMessage(event.data);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);
  return (
    <View style={style}>
      <iframe
        ref={frameRef}
        title={accessibilityLabel}
        srcDoc={html.replace('<head>', `<head>${BRIDGE_SCRIPT}`)}
        style={FRAME_STYLE}
      />
    </View>
  );
}
