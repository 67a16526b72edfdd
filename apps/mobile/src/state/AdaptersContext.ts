import { createContext } from 'react';
import type { AppAdapters } from '../types/adapters';
import { useRequiredContext } from './useRequiredContext';

export const AdaptersContext = createContext<AppAdapters | null>(null);

export function useAdapters(): AppAdapters {
  return useRequiredContext(AdaptersContext, 'AdaptersContext');
}
