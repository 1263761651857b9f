import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import type { ShareService } from '../services/share';

export const shareService: ShareService = {
  captureImage: (viewRef) =>
    captureRef(viewRef, { format: 'png', result: 'tmpfile' }),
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
