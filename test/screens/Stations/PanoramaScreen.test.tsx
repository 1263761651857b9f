import { act, fireEvent, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import {
  createContentServices,
  createStation,
  openScreen,
} from '../../support/content';
import { pressControl } from '../../support/interactions';

const FAILURE_NOTE = /^The panorama couldn't load/;
const GYROSCOPE_LABEL = 'Look around by moving your phone';

let commands;

function RecordingWebPage({ ref, ...props }) {
  useImperativeHandle(ref, () => ({
    postMessage: (message) => commands.push(JSON.parse(message)),
  }));
  return <View testID="web-page" {...props} />;
}

function emitPageEvent(event) {
  fireEvent(screen.getByTestId('web-page'), 'message', JSON.stringify(event));
}

async function openPanorama(overrides = {}) {
  commands = [];
  const services = {
    ...createContentServices({ stations: [createStation(overrides)] }),
    WebPage: RecordingWebPage,
  };
  await openScreen(services, 'Panorama', { stationId: '467550' });
  return services;
}

async function loadPanorama(overrides = {}) {
  const services = await openPanorama(overrides);
  emitPageEvent({ type: 'loaded' });
  return services;
}

it('sends the page the image and the positions of hotspots, but no text', async () => {
  await openPanorama();

  emitPageEvent({ type: 'ready' });

  expect(commands).toEqual([
    {
      type: 'open',
      imageUrl: 'https://api.sunisle.test/mountain.webp',
      hotspots: [
        { yawDeg: 13, pitchDeg: -9 },
        { yawDeg: -14, pitchDeg: -13 },
      ],
    },
  ]);
});

it('labels an illustration', async () => {
  await loadPanorama();

  expect(screen.getByText('Illustration, not the real site')).toBeOnTheScreen();
});

it('does not label a photograph', async () => {
  await loadPanorama({ isPanoramaIllustration: false });

  expect(screen.queryByText(/Illustration/)).toBeNull();
});

it('removes the hint at the first touch', async () => {
  await loadPanorama();

  emitPageEvent({ type: 'touched' });

  expect(screen.queryByText(/^Swipe to look around/)).toBeNull();
});

describe('hotspots', () => {
  it('explains one that is pressed in the page', async () => {
    await loadPanorama();

    emitPageEvent({ type: 'hotspotPressed', hotspotIndex: 1 });

    expect(screen.getByText('It counts tips.')).toBeOnTheScreen();
  });

  it('turns to one that is chosen from the native list', async () => {
    await loadPanorama();

    await pressControl('2. Rain gauge', 'radio');

    expect(commands).toMatchObject([{ type: 'select', hotspotIndex: 1 }]);
  });

  it('closes the explanation', async () => {
    await loadPanorama();
    await pressControl('2. Rain gauge', 'radio');

    await pressControl('Close');

    expect(screen.queryByText('It counts tips.')).toBeNull();
  });
});

describe('the gyroscope', () => {
  function turnPhone({ gyroscope }) {
    act(() => {
      gyroscope.emitRate({ x: 0, y: -Math.PI, z: 0, timestampMs: 1000 });
      gyroscope.emitRate({ x: 0, y: -Math.PI, z: 0, timestampMs: 1050 });
    });
  }

  it('is off at first', async () => {
    const services = await loadPanorama();

    expect(services.gyroscope.watch).not.toHaveBeenCalled();
  });

  it('turns the view while it is on', async () => {
    const services = await loadPanorama();
    await pressControl(GYROSCOPE_LABEL, 'switch');

    turnPhone(services);

    expect(commands).toEqual([
      { type: 'turnBy', yawDeg: expect.closeTo(9), pitchDeg: 0 },
    ]);
  });

  it('stops when it is switched off', async () => {
    const services = await loadPanorama();
    await pressControl(GYROSCOPE_LABEL, 'switch');
    await pressControl(GYROSCOPE_LABEL, 'switch');

    turnPhone(services);

    expect(commands).toEqual([]);
  });

  it('stops when the screen closes', async () => {
    const { gyroscope } = await loadPanorama();
    const unsubscribe = jest.fn();
    gyroscope.watch.mockReturnValue(unsubscribe);
    await pressControl(GYROSCOPE_LABEL, 'switch');

    await pressControl('Back');

    expect(unsubscribe).toHaveBeenCalledTimes(1);
  });

  it('switches off with a message on a phone that has none', async () => {
    const { gyroscope } = await loadPanorama();
    await pressControl(GYROSCOPE_LABEL, 'switch');
    const [, onUnavailable] = gyroscope.watch.mock.calls[0];

    act(() => onUnavailable());

    expect(screen.getByRole('switch')).not.toBeChecked();
    expect(
      await screen.findByText(/motion sensor isn't available/),
    ).toBeOnTheScreen();
  });
});

describe('failure', () => {
  it("shows the station's picture and a note when the image fails", async () => {
    await openPanorama();

    emitPageEvent({ type: 'failed' });

    expect(screen.getByText(FAILURE_NOTE)).toBeOnTheScreen();
    expect(
      screen.getByRole('img', { name: 'Picture of Yushan Weather Station' }),
    ).toBeOnTheScreen();
  });

  it("shows the note when the WebView's process ends", async () => {
    await loadPanorama();

    fireEvent(screen.getByTestId('web-page'), 'error');

    expect(screen.getByText(FAILURE_NOTE)).toBeOnTheScreen();
  });

  it('shows the note after 20 seconds without an image', async () => {
    await openPanorama();

    act(() => jest.advanceTimersByTime(20_000));

    expect(screen.getByText(FAILURE_NOTE)).toBeOnTheScreen();
  });

  it('does not time out once the image has loaded', async () => {
    await loadPanorama();

    act(() => jest.advanceTimersByTime(20_000));

    expect(screen.getByTestId('web-page')).toBeOnTheScreen();
  });

  it('loads the page again on Retry', async () => {
    await openPanorama();
    emitPageEvent({ type: 'failed' });

    await pressControl('Retry');

    expect(screen.getByTestId('web-page')).toBeOnTheScreen();
  });
});
