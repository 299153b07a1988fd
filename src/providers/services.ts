import { createContext, use, type Context } from 'react';
import type { Session } from '../auth/session';
import type { Services } from '../services';

export const ServicesContext = createContext<Services | null>(null);
export const SignedInContext = createContext<Session | null>(null);

function useProvided<T>(context: Context<T | null>): T {
  const value = use(context);
  if (!value) throw new Error('This hook was used outside its provider');
  return value;
}

export const useServices = () => useProvided(ServicesContext);
export const useSession = () => useProvided(SignedInContext);
