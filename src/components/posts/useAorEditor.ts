import type { LatLng } from '@guard/core/geofence/aor';
import { useMemo, useRef, useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useSteady } from '../../hooks/useSteady';
import {
  drawnAor,
  withHandleAt,
  withPasted,
  withPoint,
  type AorDraft,
} from './aorDraft';
import type { PostValues } from './postForm';

const AOR_FIELDS = ['shape', 'center', 'radiusM', 'polygon'] as const;

/** The form hands out copies of its values. */
const isSameDraft = (one: AorDraft, other: AorDraft) =>
  JSON.stringify(one) === JSON.stringify(other);

/** Drawing on the map, with undo. The shape itself lives in the form. */
export function useAorEditor<Parsed>(
  form: UseFormReturn<PostValues, unknown, Parsed>,
) {
  const [shape, center, radiusM, polygon] = useWatch({
    control: form.control,
    name: AOR_FIELDS,
  });
  const draft = useSteady<AorDraft>(
    { shape, center, radiusM, polygon },
    isSameDraft,
  );
  const [history, setHistory] = useState<AorDraft[]>([]);
  const [fits, setFits] = useState(0);
  const isDragging = useRef(false);
  const refit = () => setFits(count => count + 1);

  function show(next: AorDraft) {
    for (const field of AOR_FIELDS) {
      form.setValue(field, next[field], { shouldDirty: true });
    }
    form.clearErrors(AOR_FIELDS);
  }

  function change(next: AorDraft) {
    setHistory([...history, draft]);
    show(next);
  }

  return {
    draft,
    aor: useMemo(() => drawnAor(draft), [draft]),
    /** Changes when the view should fit the shape again. */
    fitKey: String(fits),
    refit,
    canUndo: history.length > 0,
    undo() {
      show(history.at(-1) ?? draft);
      setHistory(history.slice(0, -1));
    },
    clear: () =>
      change(
        shape === 'circle'
          ? { ...draft, center: null }
          : { ...draft, polygon: [] },
      ),
    setShape: (next: AorDraft['shape']) => change({ ...draft, shape: next }),
    tap(position: LatLng) {
      change(withPoint(draft, position));
      // A first circle may be placed from far out, where it is only a speck.
      if (shape === 'circle' && !center) {
        refit();
      }
    },
    place(positions: LatLng[]) {
      change(withPasted(draft, positions));
      refit();
    },
    /** A whole drag is one step to undo. */
    drag(id: string, position: LatLng, done: boolean) {
      (isDragging.current ? show : change)(withHandleAt(draft, id, position));
      isDragging.current = !done;
    },
  };
}

export type AorEditor = ReturnType<typeof useAorEditor>;
