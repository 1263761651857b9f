import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import { shareService } from '../../src/native/share';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const openShareSheet = Share.open as jest.Mock;
const TIP = { title: 'Heat', message: 'Drink water.' };

beforeEach(() => {
  openShareSheet.mockResolvedValue({ success: true });
});

it('shares text without an attachment', async () => {
  await shareService.openSheet(TIP);

  expect(openShareSheet).toHaveBeenLastCalledWith({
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

  expect(openShareSheet.mock.lastCall[0]).toMatchObject({
    url: 'file:///cache/card.png',
    type: 'image/png',
  });
});

it.each([
  [800, false],
  [5000, true],
])(
  'for a card %d points tall, sets useRenderInContext to %s',
  async (height, useRenderInContext) => {
    const view = { getBoundingClientRect: () => ({ height }) };

    await shareService.captureImage({ current: view });

    expect(jest.mocked(captureRef).mock.lastCall[1]).toMatchObject({
      useRenderInContext,
    });
  },
);

it('resolves when the sheet is dismissed', async () => {
  openShareSheet.mockImplementation(async ({ failOnCancel = true }) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
  });

  await expect(shareService.openSheet(TIP)).resolves.toBeUndefined();
});

it('rejects when the sheet cannot open', async () => {
  openShareSheet.mockRejectedValue(new Error('not_available'));

  await expect(shareService.openSheet(TIP)).rejects.toThrow('not_available');
});

it('rejects when the capture fails', async () => {
  jest.mocked(captureRef).mockRejectedValue(new Error('Failed to capture'));

  await expect(shareService.captureImage({ current: null })).rejects.toThrow(
    'Failed to capture',
  );
});
