import { DAY } from '@/Limits';
import type { PlainDate } from '@/types/Calendar';

/** A wall time is a clock reading held as if it were UTC, so that its days are all equally long. */
export const wallOfDate = (date: PlainDate): number => Date.parse(date);

export const dateOfWall = (wall: number): PlainDate => new Date(wall).toISOString().slice(0, 10);

export const addDays = (date: PlainDate, days: number): PlainDate =>
    dateOfWall(wallOfDate(date) + days * DAY);

export const daysBetween = (from: PlainDate, to: PlainDate): number =>
    (wallOfDate(to) - wallOfDate(from)) / DAY;

/** Sunday is 0. */
export const weekdayOf = (date: PlainDate): number => new Date(wallOfDate(date)).getUTCDay();

/** The seven weekdays in the order of the user's week. */
export const weekOrder = (weekStart: number): number[] =>
    [0, 1, 2, 3, 4, 5, 6].map((day) => (weekStart + day) % 7);
