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

export const storeLimits = {
    answerMs: 10_000,
    /** A series with more occurrences than this in one fetch is left out. */
    occurrences: 2500,
} as const;

export const LANE_COUNT = 4;
export const MIN_CAPSULE_LENGTH = 0.4;
export const MIN_TOUCH_TARGET = 44;
export const DOUBLE_TAP_MS = 350;
export const WHEEL_PIXELS_PER_DOUBLING = 400;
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

/** What the event card reads and draws. Anything past these is cut on screen only. */
export const cardLimits = {
    titleLength: 2000,
    locationLength: 1000,
    linkLength: 4000,
    /** Notes within `unfolded` show whole. Longer ones start as `folded` and open to `expanded`. */
    notes: {
        folded: { characters: 150, lines: 3 },
        unfolded: { characters: 260, lines: 6 },
        expanded: {
            characters: 20_000,
            lines: 800,
            quietLines: 800,
            markup: 100_000,
            tags: 10_000,
            links: 0,
        },
        /** What a tap reads to find the meeting and what a person wrote. */
        search: { characters: 12_000, lines: 400, quietLines: 30, markup: 32_000, tags: 600, links: 60 },
    },
    styledRuns: 150,
    meetingSearchLength: 200_000,
} as const;
