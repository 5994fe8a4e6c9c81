import { useEffect, useEffectEvent, useImperativeHandle, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { serializeMapMessage, type MapCommand, type MapContent } from '@/lib/map/protocol';
import type { MapHostProps } from '@/services/types';

/**
 * A map host without a document: it reports `ready` and answers pings. Tests read the last received
 * content from the `content` prop of "map-host", and fire its `pinPress`, `error` and `terminate`.
 */
export function FakeMapHost({
  ref,
  accessibilityLabel,
  onMessage,
  onError,
  onTerminate,
}: MapHostProps): ReactElement {
  const [content, setContent] = useState<MapContent | null>(null);

  useImperativeHandle(ref, () => ({
    postMessage(message) {
      const command = JSON.parse(message) as MapCommand;
      if (command.type === 'setContent') setContent(command.content);
      if (command.type === 'ping') onMessage(serializeMapMessage({ type: 'pong' }));
    },
  }));

  const reportReady = useEffectEvent(() => onMessage(serializeMapMessage({ type: 'ready' })));
  useEffect(() => reportReady(), []);

  const testProps = {
    content,
    onError,
    onTerminate,
    onPinPress: (id: string) => onMessage(serializeMapMessage({ type: 'pinPress', id })),
  };
  return <View testID="map-host" accessibilityLabel={accessibilityLabel} {...testProps} />;
}
