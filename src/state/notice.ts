import { create } from 'zustand';

export interface Notice {
    message: string;
}

/** The toast on screen, if any. */
export const useNotice = create<{ notice: Notice | null }>(() => ({ notice: null }));

export const showNotice = (message: string): void => useNotice.setState({ notice: { message } });

/** The services word their errors for the user. */
export const showFailure = (error: unknown): void =>
    showNotice(error instanceof Error ? error.message : 'Something went wrong. Try again.');

export const clearNotice = (): void => useNotice.setState({ notice: null });
