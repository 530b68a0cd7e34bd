/** Phones count from Sunday = 1. */
export const weekStartOf = (firstWeekday: number): number => firstWeekday - 1;
