import { useServices } from '../context/ServicesContext';
import type { Session } from '../services/account/Account';
import { useObservable } from './useObservable';

/** Null for a guest. */
export function useSession(): Session | null {
  return useObservable(useServices().account.credentials).session;
}
