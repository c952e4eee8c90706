import { useStore } from 'zustand';
import { useServices } from '@/contexts/ServicesContext';

/** `{ token, profile, environmentId }`, or undefined when nobody is signed in. */
export const useSession = () => useStore(useServices().session.store, ({ current }) => current);
