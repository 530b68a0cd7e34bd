/** NaN unless the text is only digits. */
export const wholeNumberOf = (text: string): number => (/^\s*\d+\s*$/.test(text) ? Number(text) : NaN);

export function isWholeBetween(text: string, min: number, max: number): boolean {
    const value = wholeNumberOf(text);
    return value >= min && value <= max;
}
