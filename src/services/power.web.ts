/** A browser does not tell whether the device is in low-power mode. */
export const onLowPower = (): (() => void) => () => {};
