import type { FastifyRequest } from 'fastify';
import type { Clock } from './clock';
import type { Database } from './db/database';
import type { Route } from './http/route';
import type { PhotoStore } from './photos/photoStore';

/** What each feature is given to register its routes with. */
export interface Api {
  route: Route;
  database: Database;
  clock: Clock;
  photos: PhotoStore;
  /** The folder with the Noto Sans files that PDFs embed. */
  fontsDir: string;
  /** Registers work that the passing of time brings. It must do all that is due. */
  onTick(task: () => Promise<void>): void;
  /** Where people reach this server, for links. */
  originOf(request: FastifyRequest): string;
}
