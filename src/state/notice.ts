import { create } from 'zustand';

export interface Notice {
    message: string;
}

/** The toast on screen, if any. */
export const useNotice = create<{ notice: Notice | null }>(() => ({ notice: null }));

export const showNotice = (message: string): void => useNotice.setState({ notice: { message } });
