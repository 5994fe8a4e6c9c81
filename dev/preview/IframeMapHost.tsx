import { Asset } from 'expo-asset';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import mapDocumentAsset from '@/generated/map.html';
import type { MapHostProps } from '@/services/types';

/** Defines the object that react-native-webview injects on a phone. */
const BRIDGE_SCRIPT = `<script>
  window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, '*') };
</script>`;

const IFRAME_STYLE: CSSProperties = { flex: 1, width: '100%', minHeight: 0, border: 0 };

async function loadMapDocument(): Promise<string> {
  const response = await fetch(Asset.fromModule(mapDocumentAsset).uri);
  if (!response.ok) throw new Error(`${response.url} answered with status ${response.status}`);
  return (await response.text()).replace('</head>', `${BRIDGE_SCRIPT}</head>`);
}

/** The browser preview's replacement for the WebView. It shows the same document. */
export function IframeMapHost({
  ref,
  accessibilityLabel,
  onMessage,
  onError,
}: MapHostProps): ReactElement | null {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const [html, setHtml] = useState<string>();

  useImperativeHandle(ref, () => ({
    // A sandboxed document has an opaque origin, which only '*' matches.
    postMessage: (message) => iframeRef.current?.contentWindow?.postMessage(message, '*'),
  }));

  const reportError = useEffectEvent(onError);
  useEffect(() => {
    loadMapDocument().then(setHtml, () => reportError());
  }, []);

  const handleMessage = useEffectEvent((event: MessageEvent<string>) => {
    if (event.source === iframeRef.current?.contentWindow) onMessage(event.data);
  });
  useEffect(() => {
    const listener = (event: MessageEvent<string>): void => handleMessage(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  if (html === undefined) return null;
  return (
    <iframe
      ref={iframeRef}
      data-testid="map-host"
      title={accessibilityLabel}
      sandbox="allow-scripts"
      srcDoc={html}
      style={IFRAME_STYLE}
    />
  );
}
