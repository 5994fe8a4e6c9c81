import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import mapDocumentAsset from '@/generated/map.html';
import type { MapHostProps } from './types';

/** react-native-webview opens any other origin in the browser, without asking the handler. */
const ALL_ORIGINS = ['*'];
/** The URL of a document passed as `source.html`. */
const DOCUMENT_URL = 'about:blank';

const htmlByUri = new Map<string, string>();

/** `source={require(...)}` fails in Android release builds, so the asset is read into a string. */
async function loadMapDocument(): Promise<string> {
  const { localUri } = await Asset.fromModule(mapDocumentAsset).downloadAsync();
  if (!localUri) throw new Error('The map document asset has no localUri');
  const html = htmlByUri.get(localUri) ?? (await new File(localUri).text());
  htmlByUri.set(localUri, html);
  return html;
}

export function WebViewMapHost({
  ref,
  accessibilityLabel,
  onMessage,
  onError,
  onTerminate,
}: MapHostProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  const [source, setSource] = useState<{ html: string } | null>(null);

  useImperativeHandle(ref, () => ({
    postMessage: (message) => webViewRef.current?.postMessage(message),
  }));

  const reportError = useEffectEvent(onError);
  useEffect(() => {
    let isMounted = true;
    loadMapDocument().then(
      (html) => isMounted && setSource({ html }),
      () => isMounted && reportError(),
    );
    return () => {
      isMounted = false;
    };
  }, []);

  return (
    <View accessible role="img" accessibilityLabel={accessibilityLabel} style={styles.fill}>
      {source && (
        <WebView
          ref={webViewRef}
          testID="map-web-view"
          source={source}
          style={styles.fill}
          originWhitelist={ALL_ORIGINS}
          onShouldStartLoadWithRequest={({ url }) => url === DOCUMENT_URL}
          onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
          onError={onError}
          onRenderProcessGone={onTerminate}
          onContentProcessDidTerminate={onTerminate}
          scrollEnabled={false}
          overScrollMode="never"
          setBuiltInZoomControls={false}
          automaticallyAdjustContentInsets={false}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The WebView is white by default, which would flash in the dark theme.
  fill: { flex: 1, backgroundColor: 'transparent' },
});
