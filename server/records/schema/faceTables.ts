import type { FaceResult } from '@guard/core/schemas/face';
import type { Generated } from 'kysely';
import type { Bit } from '../../platform/db/types';
import type { EventColumns } from './evidenceTables';

/** The selfie of an event or an attempt. */
export type Selfie = { eventId: string } & Pick<
  EventColumns,
  'agencyId' | 'memberId' | 'shiftKey' | 'kind' | 'at'
>;

export interface FaceTables {
  faceQueue: Selfie & {
    key: Generated<number>;
    leasedAt: Generated<number>;
    leases: Generated<number>;
  };
  faceComparisons: Selfie & {
    result: FaceResult;
    /** The closest reference, which may since have been dropped. */
    referenceId: string | null;
    /** The member whom it looks like instead. */
    resemblesId: string | null;
    /** What staff decided. */
    isGuard: Bit | null;
    decidedByName: string | null;
  };
  faceReferences: {
    key: Generated<number>;
    id: string;
    agencyId: string;
    memberId: string;
    photoPath: string;
    eventId: string | null;
    provisional: Bit;
    /** Null until the photo is first needed, and empty if it shows no clear face. */
    template: Buffer | null;
  };
}
