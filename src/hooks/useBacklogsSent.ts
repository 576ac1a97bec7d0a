import { outboxStore } from '../services/outbox/outbox';
import { useObservable } from './useObservable';

/** Changes when this phone has uploaded a backlog, which dates whatever was fetched before. */
export const useBacklogsSent = () =>
  String(useObservable(outboxStore, outbox => outbox.backlogsSent));
