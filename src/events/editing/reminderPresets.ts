/** Minutes before the start. */
export const TIMED_REMINDER_PRESETS = [0, 5, 10, 15, 30, 60, 1440, 10_080];

/** An all-day event starts at midnight, so these fall at 18:00 and 09:00 on earlier days. */
export const ALL_DAY_REMINDER_PRESETS = [0, 360, 900, 2340, 9540];
