/** Only the browser preview has a keyboard. Returns the way to stop. */
export const onArrowKey =
    (_listener: (direction: 1 | -1) => void): (() => void) =>
    () => {};
