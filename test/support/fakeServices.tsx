import { screen, within } from '@testing-library/react-native';
import { Pressable, View } from 'react-native';
import { FakeApi } from './FakeApi';
import { InMemoryStorage } from './InMemoryStorage';
import { NOW, createSnapshot } from './snapshots';

export const DAAN_POSITION = { lat: 25.0263, lon: 121.5434 };

/** `subscribe` is what a service exposes, and `emit` is what a test calls. */
function createEvent() {
  const handlers = new Set();
  return {
    subscribe(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    emit: (...values) => handlers.forEach((handler) => handler(...values)),
  };
}

/** `permission` is the current status, and `promptResult` the user's answer to a prompt. */
function createPermission() {
  return {
    permission: 'granted',
    promptResult: 'granted',
    async getPermission() {
      return this.permission;
    },
    async requestPermission() {
      if (this.permission === 'requestable') {
        this.permission = this.promptResult;
      }
      return this.permission;
    },
  };
}

/** Fire `press` (with coordinates) or `regionChange` on the `map` test id. */
function FakeMapView({ markers, onPress, onRegionChange }) {
  return (
    <View testID="map" onPress={onPress} onRegionChange={onRegionChange}>
      {markers.map((marker) => (
        <Pressable
          key={marker.id}
          role="button"
          aria-label={marker.accessibilityLabel}
          onPress={marker.onPress}
        />
      ))}
    </View>
  );
}

/** Describes the card as `image:` followed by its texts, in place of pixels. */
async function captureShareCard() {
  const options = { includeHiddenElements: true };
  const texts = within(screen.getByTestId('share-card', options)).getAllByText(
    /./,
    options,
  );
  return `image:${texts.map((text) => [text.props.children].flat().join('')).join('|')}`;
}

export function createFakeServices() {
  const [resume, reconnect, pushMessage, notificationPress, rotation] =
    Array.from({ length: 5 }, createEvent);
  const api = new FakeApi();
  api.respond('/weather', createSnapshot());
  api.respond('/warnings', []);
  return {
    api,
    storage: new InMemoryStorage(),
    device: {
      time: NOW,
      getTime() {
        return this.time;
      },
      getLanguageTags: () => ['en-US'],
      onResume: resume.subscribe,
      emitResume: resume.emit,
      onReconnect: reconnect.subscribe,
      emitReconnect: reconnect.emit,
      hideSplashScreen: jest.fn(async () => {}),
      openUrl: jest.fn(async () => {}),
      openSystemSettings: jest.fn(async () => {}),
    },
    location: {
      ...createPermission(),
      position: DAAN_POSITION,
      async getPosition() {
        return this.position;
      },
    },
    notifications: {
      ...createPermission(),
      display: jest.fn(async () => {}),
      cancel: jest.fn(async () => {}),
      onPress: notificationPress.subscribe,
      emitPress: notificationPress.emit,
    },
    push: {
      register: jest.fn(async () => 'test-token'),
      unregister: jest.fn(async () => {}),
      onMessage: pushMessage.subscribe,
      emitMessage: pushMessage.emit,
    },
    share: {
      captureImage: jest.fn(captureShareCard),
      openSheet: jest.fn(async () => {}),
    },
    gyroscope: { watch: jest.fn(rotation.subscribe), emitRate: rotation.emit },
    MapView: FakeMapView,
    TimePicker: (props) => <View testID="time-picker" {...props} />,
    WebPage: ({ ref: _ref, ...props }) => <View testID="web-page" {...props} />,
  };
}
