import type { ShiftFacts } from '../facts';
import type { JudgedPing } from '../judgedPing';

// The attendance rules read word for word, with every ping in view and no
// state. It shares no code with the judge, so that each checks the other.

const MIN = 60_000;

export interface NaiveFlag {
  kind: string;
  openedAt: number;
  closedAt: number | null;
  possiblyGpsError: boolean;
}

export function naiveReading(
  facts: ShiftFacts,
  allPings: readonly JudgedPing[],
  now: number,
) {
  const { startAt, endAt, clockInAt, clockOutAt, endedAt } = facts;
  const flags: NaiveFlag[] = [];
  const raise = (
    kind: string,
    openedAt: number,
    closedAt: number | null,
    possiblyGpsError = false,
  ) => flags.push({ kind, openedAt, closedAt, possiblyGpsError });

  const handoverAt = Math.max(endAt, facts.nextClockInAt ?? Infinity);
  const closesAt = Math.min(
    handoverAt,
    clockOutAt ?? Infinity,
    endedAt ?? Infinity,
    endAt + 60 * MIN,
  );
  const closedByHand = closesAt === clockOutAt || closesAt === endedAt;
  const closed = clockInAt !== null && (closedByHand || now >= closesAt);
  const close = closed ? closesAt : null;
  const present = close ?? now;

  const trail: JudgedPing[] = [];
  if (clockInAt !== null) {
    trail.push({ at: clockInAt, verdict: 'inside' });
    for (const ping of allPings) {
      const repeat = trail.some(other => other.at === ping.at);
      if (ping.at > clockInAt && ping.at < closesAt && !repeat) {
        trail.push(ping);
      }
    }
    trail.sort((a, b) => a.at - b.at);
  }
  const after = (at: number) => trail.filter(ping => ping.at > at);
  const nextInside = (at: number) =>
    after(at).find(ping => ping.verdict === 'inside')?.at ?? close;
  const stretchAfter = (inside: JudgedPing, verdict: string) =>
    after(inside.at).filter(
      ping =>
        ping.verdict === verdict &&
        ping.at < (nextInside(inside.at) ?? Infinity),
    );
  const stands = (ping: JudgedPing) => {
    const next = after(ping.at)[0];
    if (next?.verdict === 'outside' && next.at - ping.at <= 10 * MIN) {
      return next.at - ping.at;
    }
    return Math.min(MIN, Math.max(0, (next?.at ?? present) - ping.at));
  };

  const isPlaced = (ping: JudgedPing) =>
    ping.verdict === 'unknown' && ping.accuracyM! > 0 && ping.outsideM !== null;
  const isFar = (ping: JudgedPing) =>
    isPlaced(ping) && ping.outsideM! > 2 * ping.accuracyM!;
  const isNear = (ping: JudgedPing) =>
    isPlaced(ping) && !isFar(ping) && ping.outsideM! <= 500;
  /** Such pings, one after another, that span more than ten minutes. */
  const longStreaks = (isSuch: (ping: JudgedPing) => boolean) => {
    const streaks: JudgedPing[][] = [[]];
    trail.forEach(ping =>
      isSuch(ping) ? streaks.at(-1)!.push(ping) : streaks.push([]),
    );
    return streaks.filter(
      streak => streak[0] && streak.at(-1)!.at - streak[0].at > 10 * MIN,
    );
  };

  const firstNear = longStreaks(isNear).map(streak => streak[0]);
  const endOf = (run: JudgedPing[]) =>
    after(run[0]!.at).find(
      ping => ping.verdict === 'inside' || firstNear.includes(ping),
    );
  const isBreach = (run: JudgedPing[]) =>
    run.reduce((sum, ping) => sum + stands(ping), 0) > facts.graceSec * 1000;
  const runs: JudgedPing[][] = [];
  for (const ping of trail.filter(each => each.verdict === 'outside')) {
    const run = runs.at(-1);
    if (!run || (endOf(run)?.at ?? Infinity) < ping.at) {
      runs.push([ping]);
    } else if (ping.at - run.at(-1)!.at > 10 * MIN && !isBreach(run)) {
      runs.splice(-1, 1, [ping]);
    } else {
      run.push(ping);
    }
  }

  for (const run of runs.filter(isBreach)) {
    const first = run[0]!;
    const end = endOf(run)?.at ?? close;
    // While a breach lasts, it is weighed as far as the latest ping.
    const until = end ?? trail.at(-1)!.at;
    const unknownMs = after(first.at)
      .filter(ping => ping.verdict === 'unknown' && ping.at < until)
      .map(ping => (after(ping.at)[0]?.at ?? until) - ping.at)
      .filter(length => length <= 10 * MIN)
      .reduce((sum, length) => sum + length, 0);
    const inside = trail.findLast(
      ping => ping.verdict === 'inside' && ping.at < first.at,
    )!;
    raise(
      'aor_breach',
      first.at,
      end,
      run.every(ping => !ping.mocked && ping.outsideM! <= ping.accuracyM!) ||
        unknownMs > (until - first.at) / 2 ||
        (!first.mocked &&
          first.outsideM! > 1000 + (50 * (first.at - inside.at)) / 1000),
    );
  }

  const isInBreach = ({ at }: JudgedPing) =>
    flags.some(
      flag =>
        flag.kind === 'aor_breach' &&
        flag.openedAt <= at &&
        at < (flag.closedAt ?? Infinity),
    );
  for (const far of longStreaks(ping => isFar(ping) && !isInBreach(ping))) {
    raise('probably_away', far[0]!.at, after(far.at(-1)!.at)[0]?.at ?? close);
  }

  for (const inside of trail.filter(ping => ping.verdict === 'inside')) {
    const unknown = stretchAfter(inside, 'unknown');
    if (unknown.length > 0 && unknown.at(-1)!.at - unknown[0]!.at > 30 * MIN) {
      raise('weak_location', unknown[0]!.at, nextInside(inside.at));
    }
  }

  for (const ping of trail) {
    const next = after(ping.at)[0];
    if ((next?.at ?? present) - ping.at > 10 * MIN) {
      raise('stale_location', ping.at, next?.at ?? close);
    }
  }

  const overAt = now > endAt ? endAt : null;
  if ((clockInAt ?? now) > startAt + 15 * MIN) {
    raise('missed_clock_in', startAt + 15 * MIN, clockInAt ?? overAt);
  }
  const wantsClockOut = clockOutAt === null && close !== handoverAt;
  if (close !== null && !closedByHand && wantsClockOut) {
    raise('missed_clock_out', close, close);
  }
  if (clockInAt !== null && facts.sharedDevice) {
    raise('shared_device', clockInAt, clockInAt);
  }
  for (const shownAt of facts.checks?.shownAt ?? []) {
    const dueAt = shownAt + 10 * MIN;
    const answers = facts.checks!.answeredAt.filter(at => at >= shownAt);
    if (present > dueAt && !answers.some(at => at <= dueAt)) {
      const next = answers.find(at => close === null || at <= close);
      raise('missed_check', dueAt, next ?? close);
    }
  }
  facts.faceMismatchesAt?.forEach(at => raise('face_mismatch', at, at));
  if (clockInAt !== null && facts.newDevice) {
    raise('new_device', clockInAt, clockInAt);
  }

  const mockedAt = [
    ...facts.mockedEventsAt,
    ...trail.filter(ping => ping.mocked).map(ping => ping.at),
  ].sort((a, b) => a - b);
  const nextReal = (at: number) =>
    trail.find(ping => !ping.mocked && ping.at >= at)?.at;
  mockedAt.forEach((at, index) => {
    if (index === 0 || nextReal(mockedAt[index - 1]!) !== nextReal(at)) {
      const to = nextReal(at) ?? (clockInAt === null ? overAt : close);
      raise('mock_location', at, to === null ? null : Math.max(at, to));
    }
  });

  // Between two neighbouring instants nothing changes, so each slice is
  // wholly verified or wholly lost.
  const from = Math.max(clockInAt ?? Infinity, startAt);
  const to = Math.min(present, endAt);
  const cuts = [from, to, ...trail.map(ping => ping.at)]
    .filter(at => at >= from && at <= to)
    .sort((a, b) => a - b);
  let verifiedMs = 0;
  let unconfirmedMs = 0;
  cuts.slice(0, -1).forEach((at, index) => {
    const lost = flags.some(
      flag =>
        ['aor_breach', 'stale_location'].includes(flag.kind) &&
        flag.openedAt <= at &&
        at < (flag.closedAt ?? Infinity),
    );
    const length = lost ? 0 : cuts[index + 1]! - at;
    verifiedMs += length;
    if (trail.findLast(ping => ping.at <= at)?.verdict === 'unknown') {
      unconfirmedMs += length;
    }
  });
  const rounded = (ms: number) => Math.floor((ms + MIN / 2) / MIN);

  let status = overAt === null ? 'scheduled' : 'missed';
  let liveState: string | null =
    now >= startAt - 30 * MIN && overAt === null ? 'not_clocked_in' : null;
  if (closed) {
    [status, liveState] = ['completed', null];
  } else if (clockInAt !== null) {
    status = 'active';
    liveState = runs.some(run => !endOf(run)) ? 'outside' : 'on_post';
    if (now - trail.at(-1)!.at > 10 * MIN) {
      liveState = 'stale';
    }
  }

  // The way to the next post, once the shift is over, is held against nobody.
  const isExcused = (flag: NaiveFlag) =>
    facts.nextClockInAt !== undefined &&
    flag.openedAt >= endAt &&
    ['aor_breach', 'stale_location'].includes(flag.kind);

  return {
    status,
    liveState,
    flags: inFixedOrder(flags.filter(flag => !isExcused(flag))),
    verifiedMin: rounded(verifiedMs),
    deductedMin: rounded(Math.max(0, to - from)) - rounded(verifiedMs),
    unconfirmedMin: rounded(unconfirmedMs),
  };
}

export const inFixedOrder = (flags: readonly NaiveFlag[]) =>
  flags
    .map(({ kind, openedAt, closedAt, possiblyGpsError }) => ({
      kind,
      openedAt,
      closedAt,
      possiblyGpsError,
    }))
    .sort((a, b) => a.openedAt - b.openedAt || a.kind.localeCompare(b.kind));
