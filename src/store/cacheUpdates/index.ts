import type { StartListening } from '../types';
import { addAccountListeners } from './account';
import { addRiderListeners } from './rider';
import { addTrialListeners } from './trial';

/** Writes responses into the other cached queries that they affect, which saves a refetch. */
export function addCacheUpdateListeners(startListening: StartListening): void {
  addAccountListeners(startListening);
  addTrialListeners(startListening);
  addRiderListeners(startListening);
}
