import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { NativeWebPage } from '../../src/native/NativeWebPage';
import type { WebPageHandle } from '../../src/services/webPage';

const mockPostMessage = jest.fn();

jest.mock('react-native-webview', () => {
  const { View } = require('react-native');
  class WebView extends View {
    postMessage = mockPostMessage;
  }
  return { WebView };
});

function renderPage() {
  const props = {
    ref: createRef<WebPageHandle>(),
    onMessage: jest.fn(),
    onError: jest.fn(),
  };
  render(
    <NativeWebPage
      html="<p>Viewer</p>"
      baseUrl="https://api.example.com"
      accessibilityLabel="Panorama"
      {...props}
    />,
  );
  return { ...props, page: screen.getByLabelText('Panorama') };
}

it('sends a message to the page', () => {
  renderPage().ref.current?.postMessage('turn');

  expect(mockPostMessage).toHaveBeenCalledWith('turn');
});

it('reports a message from the page', () => {
  const { page, onMessage } = renderPage();

  fireEvent(page, 'message', { nativeEvent: { data: 'loaded' } });

  expect(onMessage).toHaveBeenCalledWith('loaded');
});

it.each(['error', 'contentProcessDidTerminate', 'renderProcessGone'])(
  'reports the %s event as an error',
  (event) => {
    const { page, onError } = renderPage();

    fireEvent(page, event);

    expect(onError).toHaveBeenCalledTimes(1);
  },
);

it.each([
  ['about:blank', true],
  ['https://api.example.com/', true],
  ['https://api.example.com/console', false],
  ['https://example.org/', false],
  ['tel:119', false],
])('for navigation to %s answers %p', (url, expected) => {
  const { page } = renderPage();

  expect(page.props.onShouldStartLoadWithRequest({ url })).toBe(expected);
});
