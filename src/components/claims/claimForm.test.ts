import { toIso } from '@guard/core/time/units';
import { claimedSpan } from './claimForm';

/** "18 06:00" is that time on January 18. */
const at = (time: string) =>
  Date.parse(`2027-01-${time.replace(' ', 'T')}+08:00`);
function spanOf(times: string) {
  const [from, to] = times.split('–').map(at);
  return { from, to };
}

test.each`
  shift                     | offered                      | typed            | read
  ${'18 18:00–19 06:00'}    | ${'18 18:00–19 06:00'}       | ${'23:30–00:45'} | ${'18 23:30–19 00:45'}
  ${'18 18:00–19 06:00'}    | ${'18 18:00–19 06:00'}       | ${'02:00–03:00'} | ${'19 02:00–19 03:00'}
  ${'18 18:00–19 06:00'}    | ${'18 18:00–19 06:00'}       | ${'07:00–09:00'} | ${'19 07:00–19 09:00'}
  ${'18 18:00–19 06:00'}    | ${'19 00:10–19 01:00'}       | ${'23:50–01:00'} | ${'18 23:50–19 01:00'}
  ${'18 06:00–19 06:00'}    | ${'18 06:00–19 06:00'}       | ${'06:00–06:00'} | ${'18 06:00–19 06:00'}
  ${'18 06:00–19 06:00'}    | ${'19 06:00–19 07:00'}       | ${'06:10–08:00'} | ${'19 06:10–19 08:00'}
  ${'18 06:00–18 18:00'}    | ${'18 06:00–18 18:00'}       | ${'05:00–18:00'} | ${'18 05:00–18 18:00'}
  ${'18 06:00–18 18:00'}    | ${'18 10:00:20–18 10:25:40'} | ${'10:00–10:25'} | ${'18 10:00:20–18 10:25:40'}
  ${'18 06:16:30–18 18:00'} | ${'18 07:00–18 08:00'}       | ${'06:16–08:00'} | ${'18 06:16:30–18 08:00'}
`('$typed on the shift $shift is $read', ({ shift, offered, typed, read }) => {
  const [from, to] = typed.split('–');
  const rostered = spanOf(shift);
  const setting = {
    shift: { startAt: toIso(rostered.from), endAt: toIso(rostered.to) },
    offered: spanOf(offered),
    zone: 'Asia/Manila',
  };
  expect(claimedSpan({ from, to }, setting)).toEqual(spanOf(read));
});
