import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type RefObject,
} from 'react';
import type {
  PanoramaCommand,
  PanoramaEvent,
  ViewDirection,
} from '../../domain/panoramaMessages';
import type { Station } from '../../domain/station';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import type { WebPageHandle } from '../../services/webPage';

/** pannellum reports nothing when a response is not an image, or never ends. */
const LOAD_TIMEOUT_MS = 20_000;
const TURN_DURATION_MS = 700;

interface PanoramaPage {
  pageRef: RefObject<WebPageHandle | null>;
  isLoaded: boolean;
  /** The user has touched the view or selected a hotspot. */
  hasInteracted: boolean;
  hotspotIndex: number | null;
  handleMessage: (message: string) => void;
  selectHotspot: (hotspotIndex: number | null) => void;
  turnBy: (turn: ViewDirection) => void;
}

/** The app's side of the message protocol of panorama-page/viewer.ts. */
export function usePanoramaPage(
  station: Station,
  onFailure: () => void,
): PanoramaPage {
  const isMotionReduced = useReducedMotion();
  const pageRef = useRef<WebPageHandle>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [hasInteracted, setHasInteracted] = useState(false);
  const [hotspotIndex, setHotspotIndex] = useState<number | null>(null);

  const reportTimeout = useEffectEvent(onFailure);
  useEffect(() => {
    if (isLoaded) {
      return;
    }
    const timer = setTimeout(() => reportTimeout(), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoaded]);

  function sendCommand(command: PanoramaCommand): void {
    pageRef.current?.postMessage(JSON.stringify(command));
  }

  function selectHotspot(index: number | null): void {
    setHasInteracted(true);
    setHotspotIndex(index);
    sendCommand({
      type: 'select',
      hotspotIndex: index,
      durationMs: isMotionReduced ? 0 : TURN_DURATION_MS,
    });
  }

  function handleMessage(message: string): void {
    const event: PanoramaEvent = JSON.parse(message);
    switch (event.type) {
      case 'ready':
        sendCommand({
          type: 'open',
          imageUrl: station.panoramaUrl,
          hotspots: station.panoramaHotspots.map(({ yawDeg, pitchDeg }) => ({
            yawDeg,
            pitchDeg,
          })),
        });
        break;
      case 'loaded':
        setIsLoaded(true);
        break;
      case 'failed':
        onFailure();
        break;
      case 'touched':
        setHasInteracted(true);
        break;
      case 'hotspotPressed':
        selectHotspot(event.hotspotIndex);
        break;
    }
  }

  return {
    pageRef,
    isLoaded,
    hasInteracted,
    hotspotIndex,
    handleMessage,
    selectHotspot,
    turnBy: (turn) => sendCommand({ type: 'turnBy', ...turn }),
  };
}
