import type { FastifyRequest } from 'fastify';
import type { Database } from '../platform/db/database';
import type { Route } from '../platform/http/route';
import type { Clock } from '../platform/scheduling/clock';
import type { PhotoStore } from '../platform/storage/photoStore';
import type { Act } from './act';

/** What each feature is given to register its routes with. */
export interface Api {
  route: Route;
  act: Act;
  database: Database;
  clock: Clock;
  /** Tells a reply that is being held back that the server is shutting down. */
  closing: AbortSignal;
  photos: PhotoStore;
  /** The folder with the Noto Sans files that PDFs embed. */
  fontsDir: string;

  /** Where people reach this server, for links. */
  originOf(request: FastifyRequest): string;
}
