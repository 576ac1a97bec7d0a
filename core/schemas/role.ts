import { z } from 'zod';

export const ROLES = ['guard', 'commander', 'hr', 'admin'] as const;
export const STAFF = ['commander', 'hr', 'admin'] as const;
export const OPERATIONS = ['commander', 'admin'] as const;
export const PAYROLL = ['hr', 'admin'] as const;

export const roleSchema = z.enum(ROLES, 'Choose a role.');
export type Role = z.infer<typeof roleSchema>;
