// The protocol between the app and panorama-page/viewer.ts. Both directions are JSON.

export interface ViewDirection {
  /** To the right. */
  yawDeg: number;
  /** Upwards. */
  pitchDeg: number;
}

export type PanoramaCommand =
  | { type: 'open'; imageUrl: string; hotspots: ViewDirection[] }
  | ({ type: 'turnBy' } & ViewDirection)
  | { type: 'select'; hotspotIndex: number | null; durationMs: number };

export type PanoramaEvent =
  | { type: 'ready' | 'loaded' | 'failed' | 'touched' }
  | { type: 'hotspotPressed'; hotspotIndex: number };
