import { create } from 'zustand';

export interface OnScreen {
    heading: string;
    /** True once it is known that no event is in sight. */
    empty: boolean;
    /** Where each capsule is, in order of time. They catch up when the view is still. */
    spots: { key: string; name: string; x: number; y: number }[];
}

/** What React says about the scene. */
export const useOnScreen = create<OnScreen>(() => ({ heading: '', empty: false, spots: [] }));
