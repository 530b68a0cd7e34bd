/**
 * Takes away what the phone's JavaScript engine does not have, so that code which needs it fails in a test.
 * It is also sent to the browser as text, so it refers to nothing outside itself.
 */
export function removeWhatHermesLacks(): void {
    const iterator: object = Object.getPrototypeOf(Object.getPrototypeOf([].values()));
    const missing: [object, string[]][] = [
        [globalThis, ['FinalizationRegistry', 'Float16Array', 'Iterator', 'Temporal']],
        [Array, ['fromAsync']],
        [Array.prototype, ['toSorted']],
        [Object.getPrototypeOf(Uint8Array.prototype), ['toSorted']],
        [Object, ['groupBy']],
        [Map, ['groupBy']],
        [iterator, Object.getOwnPropertyNames(iterator)],
        [
            Intl,
            [
                'DisplayNames',
                'DurationFormat',
                'ListFormat',
                'Locale',
                'PluralRules',
                'RelativeTimeFormat',
                'Segmenter',
                'supportedValuesOf',
            ],
        ],
        [Intl.DateTimeFormat.prototype, ['formatRange', 'formatRangeToParts']],
        [Intl.NumberFormat.prototype, ['formatRange', 'formatRangeToParts', 'formatToParts']],
    ];
    for (const [owner, names] of missing) for (const name of names) Reflect.deleteProperty(owner, name);
}
