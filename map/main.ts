import type { MapCommand, MapEvent } from '@/lib/map/protocol';
import { loadFont } from './font';
import { MapController } from './mapController';
import { MAP_DATA_ELEMENT_ID, type MapData } from './mapData';
import { loadPinImages } from './pinImages';

declare global {
  interface Window {
    ReactNativeWebView: { postMessage(message: string): void };
  }
}

function postEvent(event: MapEvent): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(event));
}

function runCommand(controller: MapController, command: MapCommand): void {
  switch (command.type) {
    case 'setColors':
      return controller.setColors(command.colors);
    case 'setUserPosition':
      return controller.setUserPosition(command.position);
    case 'setContent':
      return controller.setContent(command.content);
    case 'fitContent':
      return controller.fitContent();
    case 'centerOnUser':
      return controller.centerOnUser();
    case 'ping':
      return postEvent({ type: 'pong' });
  }
}

async function startMap(): Promise<void> {
  const data = JSON.parse(document.getElementById(MAP_DATA_ELEMENT_ID)!.textContent) as MapData;
  const [pinImages] = await Promise.all([loadPinImages(data.icons), loadFont()]);
  const controller = new MapController(document.getElementById('map')!, data, pinImages, (id) =>
    postEvent({ type: 'pinPress', id }),
  );
  const handleMessage = (event: Event): void =>
    runCommand(controller, JSON.parse((event as MessageEvent<string>).data) as MapCommand);
  // react-native-webview dispatches on `document` on Android, and on `window` on iOS.
  document.addEventListener('message', handleMessage);
  window.addEventListener('message', handleMessage);
  postEvent({ type: 'ready' });
}

void startMap();
