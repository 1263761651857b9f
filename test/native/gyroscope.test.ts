import { gyroscope, setUpdateIntervalForType } from 'react-native-sensors';
import { gyroscopeService } from '../../src/native/gyroscope';

jest.mock('react-native-sensors', () => ({
  gyroscope: { subscribe: jest.fn() },
  SensorTypes: { gyroscope: 'gyroscope' },
  setUpdateIntervalForType: jest.fn(),
}));

function watchGyroscope() {
  const subscribe = gyroscope.subscribe as jest.Mock;
  const [onRate, onUnavailable, unsubscribe] = [
    jest.fn(),
    jest.fn(),
    jest.fn(),
  ];
  subscribe.mockReturnValue({ unsubscribe });
  const stop = gyroscopeService.watch(onRate, onUnavailable);
  const [observer] = subscribe.mock.lastCall;
  return { observer, onRate, onUnavailable, stop, unsubscribe };
}

it('reports each reading', () => {
  const { observer, onRate } = watchGyroscope();

  observer.next({ x: 0.1, y: -0.2, z: 0.3, timestamp: 1000 });

  expect(onRate).toHaveBeenCalledWith({
    x: 0.1,
    y: -0.2,
    z: 0.3,
    timestampMs: 1000,
  });
});

it('samples once a frame', () => {
  watchGyroscope();

  expect(setUpdateIntervalForType).toHaveBeenLastCalledWith('gyroscope', 16);
});

it('reports a device without a gyroscope', () => {
  const { observer, onUnavailable } = watchGyroscope();

  observer.error('Sensor gyroscope is not available');

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

it('releases the sensor when the watch stops', () => {
  const { stop, unsubscribe } = watchGyroscope();

  stop();

  expect(unsubscribe).toHaveBeenCalledTimes(1);
});
