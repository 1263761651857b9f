import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface ShareContent {
  title: string;
  message: string;
  /** A result of `captureImage`. */
  imageUri?: string;
}

export interface ShareService {
  /** Renders a mounted view to a PNG and resolves to its URI. */
  captureImage(viewRef: RefObject<View | null>): Promise<string>;
  /** Opens the system share sheet. Dismissing the sheet is not an error. */
  openSheet(content: ShareContent): Promise<void>;
}
