import path from 'node:path';
import sharp from 'sharp';
import { ROOT } from './lib/project';

// The picture is 1000 units square with its origin in the middle, and the capsule lies along x before it is tilted.
const LEFT = 'M-28-150H-190a150 150 0 0 0 0 300H-6L-58 84L-2 22L-66-30L8-86Z';
const RIGHT = 'M-28-150H190a150 150 0 0 1 0 300H-6L-58 84L-2 22L-66-30L8-86Z';
const BREAK = 'M-28-150L8-86L-66-30L-2 22L-58 84L-6 150';
const HALVES = [
    { outline: LEFT, place: 'translate(-34 4) rotate(-7)', gleam: 'M-268-52Q-246-96-190-98H-84' },
    { outline: RIGHT, place: 'translate(84 4) rotate(7)', gleam: 'M66-98H196' },
];
const SHARDS = ['M-22-232L30-286L52-216Z', 'M84-226L132-250L118-198Z', 'M-8 222L50 208L26 274Z'];

const stops = (...colors: string[]) =>
    colors
        .map((color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`)
        .join('');

const PAINTS = `
    <linearGradient id="sky" x2=".7" y2="1">${stops('#0B0F45', '#232596', '#7526C4')}</linearGradient>
    <linearGradient id="shell" x2="0" y2="1">${stops('#9DF3FF', '#2FD6FA', '#10A8EE', '#0B6ED6', '#4A6CF5')}</linearGradient>
    <radialGradient id="core">${stops('#FFFFFF', '#FFF4CE', '#FFB347E0', '#FF5A1F60', '#FF5A1F00')}</radialGradient>
    <filter id="soft" x="-1" y="-1" width="3" height="3"><feGaussianBlur stdDeviation="13"/></filter>`;

const SKY = '<rect x="-500" y="-500" width="1000" height="1000" fill="url(#sky)"/>';

const tilted = (scale: number, body: string) =>
    `<g transform="scale(${scale}) rotate(-40) translate(-25)">${body}</g>`;

function capsule(scale: number, edge = 'none'): string {
    const halves = HALVES.map(
        ({ outline, place, gleam }, index) => `
        <g transform="${place}" fill="none" stroke-linecap="round" stroke-linejoin="round">
            <clipPath id="half${index}"><path d="${outline}"/></clipPath>
            <path d="${outline}" fill="url(#shell)" stroke="${edge}" stroke-width="9"/>
            <path d="${gleam}" stroke="#FFFFFF" stroke-width="26" opacity=".85"/>
            <g clip-path="url(#half${index})">
                <path d="${BREAK}" stroke="#FFFFFF" stroke-width="64" opacity=".7" filter="url(#soft)"/>
                <path d="${BREAK}" stroke="#FF5A1F" stroke-width="36"/>
                <path d="${BREAK}" stroke="#FFD772" stroke-width="16"/>
            </g>
        </g>`,
    );
    const shards = `<path d="${SHARDS.join('')}" fill="#2FD6FA" stroke="#FFB347" stroke-width="8" stroke-linejoin="round"/>`;
    return tilted(scale, `<ellipse rx="250" ry="330" fill="url(#core)"/>${halves.join('')}${shards}`);
}

const silhouette = (scale: number) =>
    tilted(
        scale,
        HALVES.map(({ outline, place }) => `<path transform="${place}" d="${outline}"/>`).join('') +
            `<path d="${SHARDS.join('')}"/>`,
    );

/** Android may crop an adaptive icon to a circle 61% as wide as the picture. */
const SAFE_SCALE = 0.66;

const PICTURES = [
    { file: 'icons/app.png', size: 1024, body: SKY + capsule(1), opaque: true },
    { file: 'icons/favicon.png', size: 96, body: capsule(1.25) },
    { file: 'icons/adaptive-sky.png', size: 512, body: SKY, opaque: true },
    { file: 'icons/adaptive-capsule.png', size: 512, body: capsule(SAFE_SCALE) },
    { file: 'icons/adaptive-monochrome.png', size: 512, body: silhouette(SAFE_SCALE) },
    { file: 'splash/light.png', size: 800, body: capsule(1, '#221C66') },
    { file: 'splash/dark.png', size: 800, body: capsule(1) },
];

for (const { file, size, body, opaque } of PICTURES) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="-500 -500 1000 1000"><defs>${PAINTS}</defs>${body}</svg>`;
    const picture = sharp(Buffer.from(svg));
    void (opaque ? picture.removeAlpha() : picture)
        .png({ compressionLevel: 9 })
        .toFile(path.join(ROOT, 'assets', file));
}
