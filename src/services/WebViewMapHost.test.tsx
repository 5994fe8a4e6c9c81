import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createRef, useImperativeHandle as mockUseImperativeHandle, type Ref } from 'react';
import { View as MockView } from 'react-native';
import type { MapHostHandle } from './types';
import { WebViewMapHost } from './WebViewMapHost';

const mockDownloadAsync = jest.fn();
const mockPostMessage = jest.fn();

jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: mockDownloadAsync }) },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({ text: async () => `content of ${uri}` })),
}));
jest.mock('react-native-webview', () => ({
  WebView: ({ ref, ...props }: { ref: Ref<MapHostHandle> }) => {
    mockUseImperativeHandle(ref, () => ({ postMessage: mockPostMessage }));
    return <MockView {...props} />;
  },
}));

function renderHost() {
  const props = {
    ref: createRef<MapHostHandle>(),
    onMessage: jest.fn(),
    onError: jest.fn(),
    onTerminate: jest.fn(),
  };
  render(<WebViewMapHost {...props} accessibilityLabel="Map" />);
  return props;
}

const findWebView = () => screen.findByTestId('map-web-view');

beforeEach(() => mockDownloadAsync.mockResolvedValue({ localUri: 'file:///map.html' }));

describe('WebViewMapHost', () => {
  it('passes the content of the asset as source.html', async () => {
    renderHost();
    expect(await findWebView()).toHaveProp('source', { html: 'content of file:///map.html' });
  });

  it('reports an asset that cannot be loaded', async () => {
    mockDownloadAsync.mockRejectedValue(new Error('No space left on device'));
    const { onError } = renderHost();
    await waitFor(() => expect(onError).toHaveBeenCalledTimes(1));
  });

  it('relays messages in both directions', async () => {
    const { ref, onMessage } = renderHost();
    fireEvent(await findWebView(), 'message', { nativeEvent: { data: 'event' } });
    ref.current?.postMessage('command');
    expect(onMessage).toHaveBeenCalledWith('event');
    expect(mockPostMessage).toHaveBeenCalledWith('command');
  });

  it.each([
    ['about:blank', true],
    ['https://example.com/', false],
    ['tel:112', false],
  ])('decides on navigation to %s itself: %s', async (url, isAllowed) => {
    renderHost();
    const { props } = await findWebView();
    expect(props.originWhitelist).toEqual(['*']);
    expect(props.onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
  });

  it.each(['renderProcessGone', 'contentProcessDidTerminate'])('reports %s', async (eventName) => {
    const { onTerminate } = renderHost();
    fireEvent(await findWebView(), eventName);
    expect(onTerminate).toHaveBeenCalledTimes(1);
  });
});
