import { create } from 'zustand';
import type { Guest } from '@/types/Calendar';

/** The guests of the open event, once they are known. `key` is that event's. */
export const useGuests = create<{ key: string | null; guests: Guest[] }>(() => ({ key: null, guests: [] }));
