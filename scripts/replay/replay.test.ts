import { expect, test } from 'vitest';
import { readTrace } from './readTrace';
import { placeAt, replayTrace } from './replayTrace';

const HEADINGS = 't_s,east_m,north_m,accuracy_m';
const read = (text: string) => readTrace(Buffer.from(text));

test.each([
  `${HEADINGS}\n100,1.5,-2,30\n1300.5,0,0,8\n`,
  '\ufeffSample trace\r\n\r\nAccuracy M; T_S;East_M;North_M\r\n8;1300,5;0;0\r\n;;;\r\n30;100;1,5;−2\r\n',
  `${HEADINGS}\n100,1.5,-2,30\n"1,300.50",0,0,8`,
])('a trace is read as spreadsheets save it (%#)', text => {
  expect(read(text)).toEqual([
    { afterMs: 0, eastM: 1.5, northM: -2, accuracyM: 30 },
    { afterMs: 1_200_500, eastM: 0, northM: 0, accuracyM: 8 },
  ]);
});

test.each([
  ['time,x,y\n0,0,0', 'heading row'],
  [HEADINGS, 'no fixes'],
  [`${HEADINGS}\n0,0,,5`, 'Line 2: north_m is ""'],
  [`${HEADINGS}\n"1,300",0,0,5`, 'Line 2: t_s is "1,300"'],
  [`${HEADINGS}\n0,1,5,0,5`, 'more values than headings'],
  [`${HEADINGS}\n0,0,0,5\n3600000,0,0,5`, '24 hours'],
])('a trace that cannot be trusted is refused (%#)', (text, message) => {
  expect(() => read(text)).toThrow(message);
});

test('a trace with a ten-minute walk loses ten minutes', async () => {
  const trace = Array.from({ length: 61 }, (_, minute) => ({
    afterMs: minute * 60_000,
    eastM: minute >= 20 && minute < 30 ? 80 : 0,
    northM: 0,
    accuracyM: minute < 2 ? 90 : 10,
  }));
  const { flags, statement } = await replayTrace(
    trace,
    { shape: 'circle', center: placeAt(0, 0), radiusM: 50 },
    { breachGraceSec: 120, accuracyLimitM: 50 },
  );
  expect(flags).toMatchObject([{ kind: 'aor_breach', durationSec: 600 }]);
  expect(statement).toMatchObject({
    lateMin: 2,
    deductedMin: 10,
    verifiedMin: 48,
  });
});
