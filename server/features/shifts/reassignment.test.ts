import { flagCalls } from '@guard/core/api/flags';
import { shiftCalls } from '@guard/core/api/shifts';
import { timesheetCalls } from '@guard/core/api/timesheets';
import { toIso } from '@guard/core/time/units';
import { expect, test } from 'vitest';
import { at, shiftForTest } from '../../testing/shiftForTest';

test.each(['06:00', '07:00'])(
  'a reliever who takes a shift from %s sees nothing written by or about the absent guard',
  async start => {
    const { server, agency, guard, flags, params } = await shiftForTest();
    const { commander } = agency;
    const reliever = await agency.addGuard();
    await server.advanceTo(at('06:30'));
    const flag = { id: (await flags())[0]!.id };
    await guard.call(flagCalls.explain, {
      params: flag,
      body: { explanation: 'My child is in hospital' },
    });
    await commander.call(flagCalls.update, {
      params: flag,
      body: { state: 'resolved', note: 'Third absence this month' },
    });

    await commander.call(shiftCalls.update, {
      params,
      body: { memberId: reliever.id, startAt: toIso(at(start)) },
    });

    const statement = await reliever.call(timesheetCalls.statement, { params });
    expect(statement.notes).toEqual([]);
    const { items } = await reliever.call(flagCalls.list, { query: {} });
    expect(items.filter(each => each.note ?? each.explanation)).toEqual([]);
    expect(await guard.call(flagCalls.get, { params: flag })).toMatchObject({
      explanation: 'My child is in hospital',
      note: 'Third absence this month',
    });
  },
);
