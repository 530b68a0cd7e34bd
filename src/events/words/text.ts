const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const LETTER = /[A-Za-z\u00c0-\u1fff\u3040-\ud7ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** By the first letter. Null for text with no letters, which follows its neighbours. */
export function isRightToLeft(text: string): boolean | null {
    const letter = LETTER.exec(text);
    return letter && RIGHT_TO_LEFT.test(letter[0]);
}

/** The start of a text, never ending in half a character. */
export function firstCharacters(text: string, length: number): string {
    const splitsPair = (text.codePointAt(length - 1) ?? 0) > 0xffff;
    return text.slice(0, splitsPair ? length - 1 : length);
}

export const shortened = (text: string, length: number): string =>
    text.length > length ? `${firstCharacters(text, length)}…` : text;
