import { PixelRatio } from 'react-native';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import type { ShareService } from '../services/share';

/** Above this, iOS's default capture can be blank while it reports success. */
const MAX_SNAPSHOT_HEIGHT_PIXELS = 8192;

export const shareService: ShareService = {
  captureImage(viewRef) {
    const height = viewRef.current?.getBoundingClientRect().height ?? 0;
    return captureRef(viewRef, {
      format: 'png',
      result: 'tmpfile',
      useRenderInContext:
        PixelRatio.getPixelSizeForLayoutSize(height) >
        MAX_SNAPSHOT_HEIGHT_PIXELS,
    });
  },
  async openSheet({ title, message, imageUri }) {
    await Share.open({
      title,
      subject: title,
      message,
      ...(imageUri && { url: imageUri, type: 'image/png' }),
      failOnCancel: false,
    });
  },
};
