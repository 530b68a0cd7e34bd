import type { AppOptions } from '../../e2e/support/app';
import { enlargeText, openCard } from '../../e2e/support/card';
import { GALLERY_NAMES, GALLERY_NOW, openingOf, type GalleryName } from '../../e2e/support/cardGallery';
import { photograph } from '../../e2e/support/photograph';
import { writeSheet, type Jobs, type Launch } from '../lib/sheets';

const SMALL = { viewport: { width: 320, height: 568 }, locale: 'en-US' };

async function cardPicture(launch: Launch, name: GalleryName, options: AppOptions, textScale = 1) {
    const { capsule, ...opening } = openingOf(name);
    const app = await launch({ deviceScaleFactor: 1.5, ...opening, ...options });
    if (textScale > 1) await enlargeText(app.page, textScale);
    await openCard(app, capsule);
    // An event out of sight is opened at its own start, and then read from the gallery's time.
    await app.page.clock.setSystemTime(GALLERY_NOW);
    await app.setActive(false);
    await app.setActive(true);
    const picture = await photograph(app, 400);
    await app.close();
    return picture;
}

const gallery = (name: string, options: AppOptions, textScale?: number): Jobs => ({
    async [name](launch) {
        const pictures = [];
        for (const card of GALLERY_NAMES) pictures.push(await cardPicture(launch, card, options, textScale));
        await writeSheet(`out/sheets/${name}.png`, pictures, 5);
    },
});

export const cardSheets: Jobs = {
    ...gallery('card-light', { colorScheme: 'light' }),
    ...gallery('card-dark', { colorScheme: 'dark' }),
    ...gallery('card-small', { ...SMALL, colorScheme: 'dark' }),
    ...gallery('card-large-text', SMALL, 2),
};
