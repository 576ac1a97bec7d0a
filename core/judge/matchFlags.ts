import { subtractSpans } from '../time/spans';
import type { FlagKind } from '../schemas/flagKinds';
import type { JudgedFlag } from './trail';

type FlagEdges = Pick<JudgedFlag, 'kind' | 'openedAt' | 'closedAt'>;

const ONCE_PER_SHIFT: readonly FlagKind[] = [
  'missed_clock_in',
  'missed_clock_out',
  'new_device',
];

const isSameIncident = (a: FlagEdges, b: FlagEdges) =>
  a.kind === b.kind &&
  (ONCE_PER_SHIFT.includes(a.kind) ||
    a.openedAt === b.openedAt ||
    // Each missed check is its own, though one answer ends several.
    (a.kind !== 'missed_check' &&
      a.openedAt < (b.closedAt ?? Infinity) &&
      b.openedAt < (a.closedAt ?? Infinity)));

/**
 * Pairs a shift's standing flags with those judged now, both oldest first. A
 * flag whose edges moved is kept; one that split is kept by its earliest piece.
 */
export function matchFlags<Standing extends FlagEdges>(
  standing: readonly Standing[],
  judged: readonly JudgedFlag[],
) {
  const withdrawn = [...standing];
  const kept: { flag: Standing; judged: JudgedFlag }[] = [];
  const raised: JudgedFlag[] = [];
  for (const next of judged) {
    const flag = withdrawn.find(other => isSameIncident(other, next));
    if (flag) {
      withdrawn.splice(withdrawn.indexOf(flag), 1);
      kept.push({ flag, judged: next });
    } else {
      raised.push(next);
    }
  }
  return { kept, raised, withdrawn };
}

const breachSpans = (flags: readonly FlagEdges[], until: number) =>
  flags
    .filter(flag => flag.kind === 'aor_breach')
    .map(flag => ({
      from: flag.openedAt,
      to: Math.min(flag.closedAt ?? until, until),
    }));

/** Whether time that was in breach, as far as `knownUntil`, no longer is. */
export const hasBreachShrunk = (
  standing: readonly FlagEdges[],
  judged: readonly FlagEdges[],
  knownUntil: number,
) =>
  subtractSpans(
    breachSpans(standing, knownUntil),
    breachSpans(judged, Infinity),
  ).length > 0;
