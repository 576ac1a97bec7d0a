import { z } from 'zod';
import { parsePesos, toPesos } from '../money/pesos';
import { boundedString, FIGURE_MAX_LENGTH } from './fields';

const NOT_PESOS = 'Enter pesos with at most two decimals, like 1,086.50.';

/** Pesos as people type them, cleaned to the API's "1086.50". */
export const typedPesosSchema = z
  .union([boundedString(FIGURE_MAX_LENGTH, NOT_PESOS), z.number()], NOT_PESOS)
  .transform((typed, context) => {
    const centavos = parsePesos(String(typed));
    if (centavos === null) {
      context.addIssue({ code: 'custom', message: NOT_PESOS });
      return z.NEVER;
    }
    return toPesos(centavos);
  });
