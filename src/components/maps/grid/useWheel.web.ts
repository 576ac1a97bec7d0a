import { useEffect } from 'react';
import type { useWheel as phoneTwin } from './useWheel';

const PIXELS_PER_STEP = 200;
const PIXELS_PER_LINE = 32;
/** A trackpad pinch arrives as small wheel turns with Ctrl held. */
const PINCH_GAIN = 4;

export const useWheel: typeof phoneTwin = (view, onZoom) => {
  useEffect(() => {
    const element = view.current as unknown as HTMLElement;
    function zoom(event: WheelEvent) {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const pixels =
        event.deltaY *
        (event.deltaMode === event.DOM_DELTA_PIXEL ? 1 : PIXELS_PER_LINE) *
        (event.ctrlKey ? PINCH_GAIN : 1);
      onZoom(
        { x: event.clientX - left, y: event.clientY - top },
        -pixels / PIXELS_PER_STEP,
      );
    }
    // React's own listener is passive, and could not stop the page scrolling.
    element.addEventListener('wheel', zoom, { passive: false });
    return () => element.removeEventListener('wheel', zoom);
  }, [view, onZoom]);
};
