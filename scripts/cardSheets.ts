/*
 * Draws contact sheets of the event card from the real app, into out/sheets.
 * Usage: npm run sheets:card -- [light] [dark] [small] [large-text] [motion]
 */
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { openApp, type App, type AppOptions } from '../e2e/support/app';
import { enlargeText, openCard, settle } from '../e2e/support/card';
import { GALLERY_NAMES, GALLERY_NOW, openingOf, type GalleryName } from '../e2e/support/cardGallery';
import { launchChromium } from '../e2e/support/chromium';
import { FRAME_MS } from '../e2e/support/clock';
import { exportSite, serveSite } from '../e2e/support/site';
import { ROOT } from './lib/project';

const FOLDER = path.join(ROOT, 'out/sheets');
const SMALL = { width: 320, height: 568 };
const MOTION_MS = [320, 336, 352, 368, 384, 400, 448, 496, 560, 624, 704, 864];
const COLUMNS = 5;
const GAP = 12;

type Launch = (options: AppOptions) => Promise<App>;

/** Painting is slow, so it is on only for the last `ms`. */
async function photograph(app: App, ms: number): Promise<Buffer> {
    await app.setPaint(true);
    await app.clock.step(ms);
    const picture = await app.page.screenshot();
    await app.setPaint(false);
    return picture;
}

async function cardPicture(launch: Launch, name: GalleryName, options: AppOptions, textScale = 1) {
    const { capsule, ...opening } = openingOf(name);
    const app = await launch({ ...opening, ...options });
    if (textScale > 1) await enlargeText(app.page, textScale);
    await openCard(app, capsule);
    // A far event is opened on its own day, and then read from the gallery's.
    await app.page.clock.setSystemTime(GALLERY_NOW);
    await app.setActive(false);
    await app.setActive(true);
    await settle(app, 100);
    const picture = await photograph(app, 2 * FRAME_MS);
    await app.close();
    return picture;
}

async function galleryPictures(launch: Launch, options: AppOptions, textScale?: number) {
    const pictures = [];
    for (const name of GALLERY_NAMES) pictures.push(await cardPicture(launch, name, options, textScale));
    return pictures;
}

async function motionPictures(launch: Launch) {
    const { capsule, ...opening } = openingOf('everyday');
    const app = await launch({ ...opening, colorScheme: 'dark' });
    await openCard(app, capsule, 0);
    const pictures = [];
    let elapsed = 0;
    for (const ms of MOTION_MS) {
        await settle(app, ms - elapsed - FRAME_MS);
        pictures.push(await photograph(app, FRAME_MS));
        elapsed = ms;
    }
    await app.close();
    return pictures;
}

const SHEETS: Record<string, (launch: Launch) => Promise<Buffer[]>> = {
    light: (launch) => galleryPictures(launch, { colorScheme: 'light' }),
    dark: (launch) => galleryPictures(launch, { colorScheme: 'dark' }),
    small: (launch) => galleryPictures(launch, { viewport: SMALL, locale: 'en-US', colorScheme: 'dark' }),
    'large-text': (launch) => galleryPictures(launch, { viewport: SMALL, locale: 'en-US' }, 2),
    motion: motionPictures,
};

async function writeSheet(name: string, pictures: Buffer[]) {
    const { width, height } = await sharp(pictures[0]).metadata();
    const size = {
        width: COLUMNS * (width + GAP) + GAP,
        height: Math.ceil(pictures.length / COLUMNS) * (height + GAP) + GAP,
    };
    const tiles = pictures.map((input, index) => ({
        input,
        left: GAP + (index % COLUMNS) * (width + GAP),
        top: GAP + Math.floor(index / COLUMNS) * (height + GAP),
    }));
    const file = path.join(FOLDER, `card-${name}.png`);
    await sharp({ create: { ...size, channels: 3, background: '#0B0B16' } })
        .composite(tiles)
        .toFile(file);
    console.log(file);
}

async function main(names: string[]) {
    const unknown = names.find((name) => !(name in SHEETS));
    if (unknown)
        throw new Error(`No sheet is called ${unknown}. Choose from ${Object.keys(SHEETS).join(', ')}.`);
    mkdirSync(FOLDER, { recursive: true });
    exportSite();
    const [browser, site] = await Promise.all([launchChromium(), serveSite()]);
    try {
        for (const name of names.length ? names : Object.keys(SHEETS))
            await writeSheet(
                name,
                await SHEETS[name]((options) =>
                    openApp(browser, site.url, { deviceScaleFactor: 2, ...options }),
                ),
            );
    } finally {
        await browser.close();
        site.close();
    }
}

void main(process.argv.slice(2));
