import type { Palette } from '@/Tokens';

const LUMA = [0.3, 0.59, 0.11];
const MIN_DIFFERENCE = 28;

const channelOf = (color: string, index: number) => parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16);

const lumaOf = (color: string) =>
    LUMA.reduce((sum, weight, index) => sum + weight * channelOf(color, index), 0);

/** A calendar's colour for a thin line, or grey where it would vanish: black in the dark, white in the light. */
export function edgeColor(color: string, palette: Palette): string {
    const difference = (lumaOf(color) - lumaOf(palette.card)) * (palette.isDark ? 1 : -1);
    return difference < MIN_DIFFERENCE ? '#8E8E9A' : color;
}

/** Black or white, whichever has more contrast on the colour by WCAG's measure. One always reaches 4.5. */
export function inkOn(color: string): string {
    const luminance = [0.2126, 0.7152, 0.0722].reduce(
        (sum, weight, index) => sum + weight * ((channelOf(color, index) / 255 + 0.055) / 1.055) ** 2.4,
        0,
    );
    return luminance > 0.18 ? '#000000' : '#FFFFFF';
}
