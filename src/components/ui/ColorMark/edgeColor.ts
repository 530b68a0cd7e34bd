import type { Palette } from '@/Tokens';

const LUMA = [0.3, 0.59, 0.11];
const MIN_DIFFERENCE = 28;

const lumaOf = (color: string) =>
    LUMA.reduce(
        (sum, weight, index) => sum + weight * parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16),
        0,
    );

/** A calendar's colour for a thin line, or grey where it would vanish: black in the dark, white in the light. */
export function edgeColor(color: string, palette: Palette): string {
    const difference = (lumaOf(color) - lumaOf(palette.card)) * (palette.isDark ? 1 : -1);
    return difference < MIN_DIFFERENCE ? '#8E8E9A' : color;
}
