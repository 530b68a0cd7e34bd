/**
 * Takes away what the phone's JavaScript engine does not have, so that code which needs it fails in a test.
 * `lacking` is hermesLacks.json. This is also sent to the browser as text, so it refers to nothing outside itself.
 */
export function removeWhatHermesLacks(lacking: Record<string, string[]>): void {
    const objectAt = (path: string) =>
        path.split('.').reduce<object>((owner, name) => Reflect.get(owner, name), globalThis);
    const iterator: object = Object.getPrototypeOf(Object.getPrototypeOf([].values()));
    const missing: [object, string[]][] = [
        ...Object.entries(lacking).map(([path, names]): [object, string[]] => [objectAt(path), names]),
        // Lint cannot tell these by their names.
        [Object.getPrototypeOf(Uint8Array.prototype), ['toSorted']],
        [iterator, Object.getOwnPropertyNames(iterator)],
        [Intl.NumberFormat.prototype, [...lacking['Intl.DateTimeFormat.prototype'], 'formatToParts']],
    ];
    for (const [owner, names] of missing) for (const name of names) Reflect.deleteProperty(owner, name);
}
