import { z } from 'zod';
import { auditDetailSchema } from './audit';
import { boundedString, requiredText } from './fields';

export const IMPORT_MAX_BYTES = 5 * 1024 * 1024;
export const IMPORT_MAX_BASE64_LENGTH = Math.ceil(IMPORT_MAX_BYTES / 3) * 4;
export const FILE_TOO_LARGE =
  'The file is larger than 5 MB. Copy the list alone into a new one.';

const NOT_BASE64 = 'Send the file in base64.';

export const guardImportSchema = z.object({
  fileName: requiredText('Give the name of the file.', 255),
  fileBase64: boundedString(
    IMPORT_MAX_BASE64_LENGTH,
    NOT_BASE64,
    FILE_TOO_LARGE,
  )
    .refine(text => !/[^\w+/=\s-]/.test(text), NOT_BASE64)
    .describe('A CSV, TSV or XLSX file.'),
  dryRun: z.boolean().optional(),
  revision: z
    .int()
    .min(0)
    .optional()
    .describe(
      "A dry run's. If one of these guards has been edited since, the import answers 422 `changed`.",
    ),
});

const remarkSchema = z.object({ row: z.int(), message: z.string() });
export type Remark = z.infer<typeof remarkSchema>;

const changeSchema = z.object({
  row: z.int(),
  employeeNo: z.string(),
  fullName: z.string(),
  isNew: z.boolean(),
  details: z.array(auditDetailSchema),
});
export type ImportChange = z.infer<typeof changeSchema>;

/** Each list of a report is cut to this length. */
export const IMPORT_MAX_LISTED = 1000;

export const importReportSchema = z.object({
  added: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  /** With any, nothing is saved. */
  problems: z.array(remarkSchema),
  problemCount: z.int(),
  /** What is worth knowing, and stops nothing. */
  notes: z.array(remarkSchema),
  /** Updates come first. */
  changes: z.array(changeSchema),
  ignoredColumns: z.array(z.string()),
  revision: z.int(),
});
export type ImportReport = z.infer<typeof importReportSchema>;
