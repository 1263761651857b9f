import { layOutTides } from '../../../src/screens/Fisheries/tideLayout';
import { createTide } from '../../support/spots';

function layOutDay(...tides) {
  return layOutTides({ tides, date: '2027-07-14', width: 240, labelWidth: 80 });
}

it('keeps the labels of tides near midnight inside the card', () => {
  const { events } = layOutDay(
    createTide('14T00:10', 'high', 1),
    createTide('14T23:50', 'low', -1),
  );

  expect(events.map(({ labelLeft }) => labelLeft)).toEqual([0, 160]);
});

it('reports an overlap of two close highs', () => {
  const layout = layOutDay(
    createTide('14T10:00', 'high', 1),
    createTide('14T14:00', 'high', 1),
  );

  expect(layout.hasOverlappingLabels).toBe(true);
});

it('reports no overlap of a high and a close low', () => {
  const layout = layOutDay(
    createTide('14T10:00', 'high', 1),
    createTide('14T14:00', 'low', -1),
  );

  expect(layout.hasOverlappingLabels).toBe(false);
});
