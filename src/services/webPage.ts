import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface WebPageHandle {
  /** Arrives as a `message` event, on `document` (Android) or `window` (iOS). */
  postMessage(message: string): void;
}

/** Shows one bundled page, which cannot navigate anywhere. */
export interface WebPageProps {
  ref?: Ref<WebPageHandle>;
  html: string;
  /** The page's origin. */
  baseUrl: string;
  /** Receives what the page sends with `window.ReactNativeWebView.postMessage`. */
  onMessage: (message: string) => void;
  /** The page failed to load, or its process ended. */
  onError: () => void;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}
