import { formatInstant } from '@guard/core/time/calendar';
import { chunksOf } from '../../platform/db/chunks';
import {
  GREEN,
  MUTED,
  PORTRAIT,
  RULE,
  SMALL_PRINT,
  type Pen,
} from '../../platform/pdf/pen';
import { drawQrCode } from '../../platform/pdf/qrCode';
import type { Pdf } from '../../platform/pdf/writePdf';
import { giveWay } from '../../platform/scheduling/giveWay';

interface Slip {
  fullName: string;
  employeeNo: string;
  signInName: string;
  link: string;
  expiresAt: string;
}

export interface SlipBatch {
  agencyName: string;
  timezone: string;
  madeAt: number;
  slips: Slip[];
}

const ACROSS = 2;
const DOWN = 5;
const WIDTH = PORTRAIT.width / ACROSS;
const HEIGHT = 150;
const TOP = 36;
const QR_SIZE = 104;

function drawSlip(
  pen: Pen,
  batch: SlipBatch,
  slip: Slip,
  left: number,
  top: number,
) {
  const x = left + 12;
  const whole = { width: WIDTH - 24 };
  const beside = { width: WIDTH - QR_SIZE - 18 };
  const until = formatInstant(
    Date.parse(slip.expiresAt),
    batch.timezone,
    'MMM D, YYYY, HH:mm',
  );
  pen.figure(canvas =>
    canvas.rect(left, top, WIDTH, HEIGHT).lineWidth(0.5).stroke(RULE),
  );
  pen.text(batch.agencyName, x, top + 18, {
    ...whole,
    weight: 'Medium',
    color: GREEN,
  });
  pen.text(slip.fullName, x, top + 35, {
    ...whole,
    size: 12,
    weight: 'Bold',
    oneOff: true,
  });
  pen.text(slip.employeeNo, x, top + 48, {
    ...beside,
    color: MUTED,
    oneOff: true,
  });
  pen.text('Sign in as · Mag-sign in bilang', x, top + 66, SMALL_PRINT);
  pen.text(slip.signInName, x, top + 80, {
    ...beside,
    size: 11,
    weight: 'Medium',
    oneOff: true,
  });
  pen.text('Scan, then choose a password.', x, top + 98);
  pen.text('I-scan, saka pumili ng password.', x, top + 109);
  pen.text('For you alone · Para sa iyo lang', x, top + 126, SMALL_PRINT);
  pen.text(`Until · Hanggang ${until}`, x, top + 136, SMALL_PRINT);
  drawQrCode(pen, slip.link, left + WIDTH - QR_SIZE - 4, top + 42, QR_SIZE);
}

/** Pages to cut up, with a slip for each guard. */
export const inviteSlips = (batch: SlipBatch): Pdf => ({
  title: 'Invite slips',
  author: batch.agencyName,
  date: batch.madeAt,
  async *forms(pen) {
    yield {
      page: PORTRAIT,
      top: TOP,
      bottom: TOP + DOWN * HEIGHT,
      drawFrame: () =>
        pen.text(
          'Hand each slip to its guard alone: whoever scans it can take the account.',
          PORTRAIT.left,
          PORTRAIT.bottom,
          SMALL_PRINT,
        ),
      blocks: Array.from(chunksOf(batch.slips, ACROSS), row => ({
        height: HEIGHT,
        async draw(top: number) {
          for (const [index, slip] of row.entries()) {
            await giveWay();
            drawSlip(pen, batch, slip, PORTRAIT.left + index * WIDTH, top);
          }
        },
      })),
    };
  },
});
