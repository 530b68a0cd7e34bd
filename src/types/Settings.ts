export type DisplayMode = 'powerSaver' | 'richVisuals';

export interface Settings {
    displayMode: DisplayMode;
    hiddenCalendarIds: string[];
    /** Sunday is 0. */
    weekStart: number;
    defaultReminderMinutes: number | null;
    reduceMotion: boolean;
}
