import type { Clock } from '../types/adapters';

export const systemClock: Clock = { getDate: () => new Date() };
