import { TurboModuleRegistry } from 'react-native';
import { captureRef } from 'react-native-view-shot';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

// react-native-share's JavaScript, which decides what a dismissal means, runs for real.
const openNativeSheet = jest.fn();
jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue({
  getConstants: () => ({}),
  open: openNativeSheet,
} as never);
const { shareService } = require('../../src/native/share');

const TIP = { title: 'Heat', message: 'Drink water.' };

beforeEach(() => {
  openNativeSheet.mockResolvedValue({ success: true });
});

it('shares text without an attachment', async () => {
  await shareService.openSheet(TIP);

  expect(openNativeSheet).toHaveBeenLastCalledWith({
    title: 'Heat',
    subject: 'Heat',
    message: 'Drink water.',
    failOnCancel: false,
  });
});

it('attaches the captured image', async () => {
  jest.mocked(captureRef).mockResolvedValue('file:///cache/card.png');
  const imageUri = await shareService.captureImage({ current: null });

  await shareService.openSheet({ ...TIP, imageUri });

  expect(openNativeSheet.mock.lastCall[0]).toMatchObject({
    urls: ['file:///cache/card.png'],
    type: 'image/png',
  });
});

it('resolves when the sheet is dismissed', async () => {
  openNativeSheet.mockResolvedValue({ success: false });

  await expect(shareService.openSheet(TIP)).resolves.toBeUndefined();
});

it('rejects when the sheet cannot open', async () => {
  openNativeSheet.mockRejectedValue(new Error('not_available'));

  await expect(shareService.openSheet(TIP)).rejects.toThrow('not_available');
});

it('rejects when the capture fails', async () => {
  jest.mocked(captureRef).mockRejectedValue(new Error('Failed to capture'));

  await expect(shareService.captureImage({ current: null })).rejects.toThrow(
    'Failed to capture',
  );
});
