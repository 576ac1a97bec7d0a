// For writing any number of members and their pay terms with a statement each.
import { prepareInsert } from '../platform/db/prepared';

const IDENTITY = {
  fullName: 'text',
  email: 'text',
  mobile: 'text',
  employeeNo: 'text',
  employeeKey: 'text',
  sortName: 'text',
  searchText: 'text',
} as const;

/** Of a member who is there already, only the identity changes. */
export const saveMemberRows = prepareInsert(
  'members',
  {
    id: 'text',
    agencyId: 'text',
    role: 'text',
    active: 'integer',
    createdAt: 'bigint',
    ...IDENTITY,
  },
  { key: ['id'], update: Object.keys(IDENTITY) as (keyof typeof IDENTITY)[] },
);

export const saveRateRows = prepareInsert(
  'rates',
  { memberId: 'text', effectiveFrom: 'text', hourlyRate: 'bigint' },
  { key: ['memberId', 'effectiveFrom'], update: ['hourlyRate'] },
);

export const saveRestDayRows = prepareInsert(
  'restDays',
  { memberId: 'text', effectiveFrom: 'text', restDay: 'integer' },
  { key: ['memberId', 'effectiveFrom'], update: ['restDay'] },
);
