/** A number as a GLSL float literal. */
export const float = (value: number): string => `(${value.toFixed(5)})`;
