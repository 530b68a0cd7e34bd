import { create } from 'zustand';
import type { LabelFace } from '@/timeline/labels/label';
import type { PlainDate } from '@/types/Calendar';

export interface OnScreen {
    heading: string;
    /** The day in view, or the first of several. */
    date: PlainDate;
    /** 'empty' once it is known that no event is in sight, and 'loading' while some of the view is not known. */
    content: 'events' | 'empty' | 'loading';
    /** Where each capsule is, in order of time. They catch up when the view is still. */
    spots: { key: string; name: string; hint?: string; x: number; y: number }[];
    /** What each of a pool of views shows. They stay mounted, as mounting costs several times a change of text. */
    faces: (LabelFace | null)[];
}

/** What React says about the scene. */
export const useOnScreen = create<OnScreen>(() => ({
    heading: '',
    date: '1970-01-01',
    content: 'loading',
    spots: [],
    faces: [],
}));
