import { SHADES, type Capsule } from '@/timeline/layout/capsule';

const DIMMED_OPACITY = 0.38;

/** A capsule's red, green, blue and opacity, from 0 to 1. They stay in sRGB, as nothing here is tone-mapped. */
export function paintOf({ color, shade, finish }: Capsule): [number, number, number, number] {
    const rgb = parseInt(color.slice(1), 16);
    const gain = SHADES[shade] / 255;
    return [
        Math.min(1, (rgb >> 16) * gain),
        Math.min(1, ((rgb >> 8) & 255) * gain),
        Math.min(1, (rgb & 255) * gain),
        finish === 'dimmed' ? DIMMED_OPACITY : 1,
    ];
}
