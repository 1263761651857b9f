import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { Path } from 'react-native-svg';
import { TimeChart } from '../../../src/components/chart/TimeChart';
import { createI18n } from '../../../src/i18n';

function renderChart(values: (number | null)[]) {
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <GestureHandlerRootView>
        <TimeChart
          title="Next hours"
          legend={{ line: 'Temperature' }}
          summary="Mild all day"
          points={values.map((value, time) => ({
            time,
            value,
            readout: `Hour ${time}`,
          }))}
          timeLabels={[{ time: 0, text: 'Now' }]}
          formatTick={(value) => `${value}°`}
        />
      </GestureHandlerRootView>
    </I18nextProvider>,
  );
  fireEvent(screen.getByRole('img'), 'layout', {
    nativeEvent: { layout: { width: 332 } },
  });
}

function getDrawingProps() {
  return screen.getByRole('img').findAllByType(Path)[0].props;
}

function dragTo(x: number) {
  act(() => fireGestureHandler(getByGestureTestId('chart-drag'), [{ x }]));
}

describe('TimeChart', () => {
  it('gives screen readers the summary', () => {
    renderChart([16, 18, 22]);

    expect(screen.getByRole('img', { name: 'Mild all day' })).toBeOnTheScreen();
  });

  it('moves the readout to the point nearest a drag', () => {
    renderChart([16, 18, 22]);

    dragTo(170);

    expect(screen.getByText('Hour 1')).toBeOnTheScreen();
  });

  it('keeps the last point when a drag leaves the chart', () => {
    renderChart([16, 18, 22]);

    dragTo(900);

    expect(screen.getByText('Hour 2')).toBeOnTheScreen();
  });

  it('does not render the drawing again during a drag', () => {
    renderChart([16, 18, 22]);
    const expectedProps = getDrawingProps();

    dragTo(170);

    expect(getDrawingProps()).toBe(expectedProps);
  });

  it('has no value labels when every value is missing', () => {
    renderChart([null, null]);

    expect(screen.queryByText(/°/)).toBeNull();
  });
});
