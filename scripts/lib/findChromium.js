const { chromium } = require('@playwright/test');
const { existsSync } = require('node:fs');
const path = require('node:path');

/** CHROMIUM_PATH, Playwright's own build, or a Chromium on the PATH. Undefined when there is none. */
exports.findChromium = () => {
    const onPath = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
        (process.env.PATH ?? '').split(path.delimiter).map((folder) => path.join(folder, name)),
    );
    return process.env.CHROMIUM_PATH ?? [chromium.executablePath(), ...onPath].find(existsSync);
};
