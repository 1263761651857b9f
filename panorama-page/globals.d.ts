/** The part of https://pannellum.org/documentation/api/ that the page calls. */
interface PannellumViewer {
  on(
    event: 'load' | 'error' | 'mousedown' | 'touchstart',
    listener: () => void,
  ): void;
  getYaw(): number;
  getPitch(): number;
  getHfov(): number;
  lookAt(pitch: number, yaw: number, hfov: number, durationMs: number): void;
}

declare const pannellum: {
  viewer(containerId: string, config: object): PannellumViewer;
};

declare const ReactNativeWebView: { postMessage(message: string): void };
