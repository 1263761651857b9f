import {
  useRef,
  type MouseEvent,
  type PointerEvent,
  type WheelEvent,
} from 'react';
import type { Point } from './camera';

const DRAG_THRESHOLD_POINTS = 4;
const WHEEL_DELTA_PER_ZOOM = 250;

interface Handlers {
  onMove(movement: { from: Point; to: Point; zoomRatio: number }): void;
  onTap(point: Point): void;
}

/** DOM event handlers for dragging, pinching, the mouse wheel and taps. */
export function useMapGestures({ onMove, onTap }: Handlers) {
  const pointers = useRef(new Map<number, Point>()).current;
  const isDragging = useRef(false);
  const removePointer = (event: PointerEvent) =>
    pointers.delete(event.pointerId);

  return {
    onPointerDownCapture(event: PointerEvent) {
      isDragging.current = pointers.size > 0;
      pointers.set(event.pointerId, getEventPoint(event));
    },
    onPointerMove(event: PointerEvent) {
      const from = pointers.get(event.pointerId);
      const to = getEventPoint(event);
      if (!from) {
        return;
      }
      isDragging.current ||= getDistance(from, to) > DRAG_THRESHOLD_POINTS;
      if (!isDragging.current) {
        return;
      }
      event.currentTarget.setPointerCapture(event.pointerId);
      const pivot = [...pointers.values()].find((point) => point !== from);
      pointers.set(event.pointerId, to);
      onMove(
        pivot
          ? {
              from: pivot,
              to: pivot,
              zoomRatio: getDistance(pivot, to) / getDistance(pivot, from),
            }
          : { from, to, zoomRatio: 1 },
      );
    },
    onPointerUp: removePointer,
    onPointerCancel: removePointer,
    onPointerLeave: removePointer,
    onWheel(event: WheelEvent) {
      const point = getEventPoint(event);
      const zoomRatio = 2 ** (-event.deltaY / WHEEL_DELTA_PER_ZOOM);
      onMove({ from: point, to: point, zoomRatio });
    },
    onClick(event: MouseEvent) {
      if (!isDragging.current) {
        onTap(getEventPoint(event));
      }
    },
  };
}

function getEventPoint(event: MouseEvent): Point {
  const { left, top } = event.currentTarget.getBoundingClientRect();
  return { x: event.clientX - left, y: event.clientY - top };
}

function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}
