/** Days from a weekday to the next of the chosen ones, which may be itself. */
export const daysUntilWeekday = (from: number, chosen: number[]): number =>
    Math.min(...chosen.map((day) => (day - from + 7) % 7));

/** A weekly rule's days once an occurrence has moved from one weekday to another. */
export const weekdaysAfterMove = (chosen: number[], from: number, to: number): number[] =>
    from === to || chosen.includes(to) ? chosen : [...chosen.filter((day) => day !== from), to];
