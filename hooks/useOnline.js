import { useStore } from 'zustand';
import { useServices } from '@/contexts/ServicesContext';

export const useOnline = () => useStore(useServices().connection.store, ({ online }) => online);
