export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const viewLimits = {
    minSpanDays: 0.25,
    maxSpanDays: 14,
    maxYawDeg: 60,
} as const;

export const editorLimits = {
    maxInterval: 99,
    maxOccurrences: 999,
    maxReminders: 5,
    maxReminderMinutes: 40_320,
    maxTitleLength: 1000,
    maxLocationLength: 2000,
    maxNotesLength: 100_000,
} as const;

export const LANE_COUNT = 4;
export const MIN_CAPSULE_LENGTH = 0.4;
export const MIN_TOUCH_TARGET = 44;
export const MIN_RULER_SPACING = 64;
export const RULER_STEPS = [
    15 * MINUTE,
    30 * MINUTE,
    HOUR,
    3 * HOUR,
    6 * HOUR,
    12 * HOUR,
    DAY,
    2 * DAY,
    7 * DAY,
];
