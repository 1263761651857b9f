// Runs inside the WebView. scripts/buildPanoramaPage.ts inlines it, so it may import only types.
import type {
  PanoramaCommand,
  PanoramaEvent,
  ViewDirection,
} from '../src/domain/panoramaMessages';

const VIEWER_OPTIONS = {
  type: 'equirectangular',
  autoLoad: true,
  showControls: false,
  compass: false,
  yaw: 5,
  pitch: 3,
  // Horizontal fields of view, for a screen in portrait.
  hfov: 60,
  minHfov: 25,
  maxHfov: 80,
};

/** Aiming below a hotspot keeps it clear of the app's card at the bottom. */
const SELECTION_PITCH_OFFSET_DEG = 3;
const SELECTION_HFOV_DEG = 45;

let viewer: PannellumViewer;
let hotspots: ViewDirection[] = [];

function sendEvent(event: PanoramaEvent): void {
  ReactNativeWebView.postMessage(JSON.stringify(event));
}

function createHotspotOptions(
  { yawDeg, pitchDeg }: ViewDirection,
  hotspotIndex: number,
): object {
  return {
    yaw: yawDeg,
    pitch: pitchDeg,
    cssClass: 'hotspot',
    createTooltipFunc(element: HTMLElement) {
      const marker = document.createElement('span');
      marker.textContent = String(hotspotIndex + 1);
      element.dataset.index = String(hotspotIndex);
      element.append(marker);
    },
    clickHandlerFunc: () => sendEvent({ type: 'hotspotPressed', hotspotIndex }),
  };
}

function openPanorama(imageUrl: string): void {
  viewer = pannellum.viewer('viewer', {
    ...VIEWER_OPTIONS,
    panorama: imageUrl,
    hotSpots: hotspots.map(createHotspotOptions),
  });
  viewer.on('load', () => sendEvent({ type: 'loaded' }));
  viewer.on('error', () => sendEvent({ type: 'failed' }));
  viewer.on('mousedown', () => sendEvent({ type: 'touched' }));
  viewer.on('touchstart', () => sendEvent({ type: 'touched' }));
}

function turnBy({ yawDeg, pitchDeg }: ViewDirection): void {
  viewer.lookAt(
    viewer.getPitch() + pitchDeg,
    viewer.getYaw() + yawDeg,
    viewer.getHfov(),
    0,
  );
}

function selectHotspot(hotspotIndex: number | null, durationMs: number): void {
  document.querySelector('.selected')?.classList.remove('selected');
  if (hotspotIndex === null) {
    return;
  }
  document
    .querySelector(`[data-index="${hotspotIndex}"]`)
    ?.classList.add('selected');
  const { yawDeg, pitchDeg } = hotspots[hotspotIndex];
  viewer.lookAt(
    pitchDeg - SELECTION_PITCH_OFFSET_DEG,
    yawDeg,
    SELECTION_HFOV_DEG,
    durationMs,
  );
}

function runCommand(event: Event): void {
  const command: PanoramaCommand = JSON.parse((event as MessageEvent).data);
  switch (command.type) {
    case 'open':
      hotspots = command.hotspots;
      openPanorama(command.imageUrl);
      break;
    case 'select':
      selectHotspot(command.hotspotIndex, command.durationMs);
      break;
    case 'turnBy':
      turnBy(command);
      break;
  }
}

// react-native-webview dispatches on `document` on Android and on `window` on iOS.
document.addEventListener('message', runCommand);
window.addEventListener('message', runCommand);
// The event does not bubble. Without its WebGL context the canvas stays blank.
document.addEventListener(
  'webglcontextlost',
  () => sendEvent({ type: 'failed' }),
  { capture: true },
);
sendEvent({ type: 'ready' });
