import { createContentServices, openScreen } from '../../support/content';
import { pressControl } from '../../support/interactions';

const mockEvaluatePage = jest.fn(() => ({ html: '' }));
jest.mock('../../../src/data/generated/panoramaPage.json', () =>
  mockEvaluatePage(),
);

it('evaluates the panorama page only when its screen opens', async () => {
  await openScreen(createContentServices(), 'StationDetail', {
    stationId: '467550',
  });
  expect(mockEvaluatePage).not.toHaveBeenCalled();

  await pressControl('Open panorama');

  expect(mockEvaluatePage).toHaveBeenCalledTimes(1);
});
