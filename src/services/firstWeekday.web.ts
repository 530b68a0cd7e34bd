/** Browsers count from Monday = 1 to Sunday = 7. */
export const weekStartOf = (firstWeekday: number): number => firstWeekday % 7;
