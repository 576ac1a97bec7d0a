import { z } from 'zod';

const TOKEN_IN_LINK = /[?&]token=([\w-]+)/;
const NOT_AN_INVITE = 'Paste the whole invite link that you were sent.';

/** The token of an invite link, pasted alone or with the message around it. */
export const pastedInviteSchema = z
  .string()
  .regex(TOKEN_IN_LINK, NOT_AN_INVITE)
  .transform(text => TOKEN_IN_LINK.exec(text)?.[1] ?? '');
