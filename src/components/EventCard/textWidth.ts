const NARROW = /[\s:.,1ilrtf]/g;

/** About how wide a line of Inter is. Measuring it would take a second render. */
export function textWidth(text: string, fontSize: number): number {
    const narrow = text.match(NARROW)?.length ?? 0;
    return fontSize * (narrow * 0.33 + (text.length - narrow) * 0.65);
}
