/** Advances of Inter's bold letters in ems, by class, rounded up. Other scripts and emoji are square. */
function advanceOf(letter: string): number {
    if (" \u00a0ijlI.,:;'!|".includes(letter)) return 0.29;
    if ('frt1()-/'.includes(letter)) return 0.43;
    if ('mwMW@%&'.includes(letter)) return 0.96;
    if (letter >= 'a' && letter <= 'z') return 0.61;
    if (letter >= '0' && letter <= '9') return 0.66;
    return letter < '\u2200' ? 0.73 : 1.15;
}

/** textWidth errs on the wide side: most text takes this share of it. */
export const TYPICAL_SHARE = 0.92;

/** A phone can only measure text by laying it out, which is too late for choosing where it goes. */
export function textWidth(text: string, fontSize: number, limit = Infinity): number {
    let width = 2;
    for (const letter of text) {
        width += advanceOf(letter) * fontSize;
        if (width >= limit) return limit;
    }
    return Math.ceil(width);
}
