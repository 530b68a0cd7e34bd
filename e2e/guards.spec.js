import { expect, test } from './support/fixtures';
import { listen } from './support/site';

/** Runs `script` against a fresh GL context, and returns the violations that it caused. */
async function violationsOf(app, script) {
    await app.page.evaluate(`{
        const gl = document.createElement('canvas').getContext('webgl2');
        gl.bindBuffer(gl.ARRAY_BUFFER, gl.createBuffer());
        gl.bufferData(gl.ARRAY_BUFFER, 16, gl.DYNAMIC_DRAW);
        gl.bindTexture(gl.TEXTURE_2D, gl.createTexture());
        const warmUp = () => [1, 2, 3].forEach(() => gl.endFrameEXP());
        ${script};
        null;
    }`);
    await expect.poll(() => app.violations).not.toEqual([]);
    return app.violations.splice(0).join('\n');
}

test('the guards catch what expo-gl lacks or gets wrong', async ({ open }) => {
    const app = await open();
    const faults = {
        'gl.fenceSync(gl.SYNC_GPU_COMMANDS_COMPLETE, 0)': 'expo-gl lacks it',
        'gl.getParameter(gl.FRAMEBUFFER_BINDING)': 'cannot read a binding',
        'gl.pixelStorei(gl.UNPACK_ROW_LENGTH, 4)': 'the setting is ignored',
        'gl.bufferSubData(gl.ARRAY_BUFFER, 4, new Float32Array(4), 1, 2)': 'the range is ignored',
        [`gl.pixelStorei(gl.UNPACK_FLIP_Y_WEBGL, true);
          gl.texImage2D(gl.TEXTURE_2D, 0, gl.R8, 4, 1, 0, gl.RED, gl.UNSIGNED_BYTE, new Uint8Array(4))`]:
            'flipping this format',
        "gl.texImage2D(gl.TEXTURE_2D, 0, gl.RGBA, gl.RGBA, gl.UNSIGNED_BYTE, document.createElement('canvas'))":
            'one whole typed array',
        'warmUp(); gl.getError()': 'gl.getError: it stalls a frame',
        'warmUp(); gl.linkProgram(gl.createProgram())': 'gl.linkProgram: it stalls a frame',
        'gl.drawArrays(gl.TRIANGLES, 0, 3)': 'GL error',
        'gl.texSubImage2D(gl.TEXTURE_2D, 0, 0, 0, 1, 1, gl.RGBA, gl.UNSIGNED_BYTE, null)': 'null pixels',
    };
    for (const [script, complaint] of Object.entries(faults)) {
        expect(await violationsOf(app, script)).toContain(complaint);
    }
});

test('the guards catch a builtin that Hermes lacks, in a timer or a promise', async ({ open }) => {
    const app = await open();
    expect(await violationsOf(app, 'setTimeout(() => [2, 1].toSorted())')).toContain('toSorted');
    expect(await violationsOf(app, 'Promise.resolve().then(() => new Intl.ListFormat())')).toContain(
        'ListFormat',
    );
    expect(await violationsOf(app, 'requestAnimationFrame(() => [].values().map(String))')).toContain('map');
    expect(await violationsOf(app, 'setTimeout(() => Intl.DateTimeFormat().formatRange(0, 1))')).toContain(
        'formatRange',
    );
});

test('the guards catch a request to another origin, and it never leaves', async ({ open }) => {
    const received = [];
    const other = await listen((request, response) => response.end(String(received.push(request.url))));
    const app = await open();
    const attempts = {
        fetch: `fetch('${other.url}/fetch').catch(() => {})`,
        image: `new Image().src = '${other.url}/image'`,
        beacon: `navigator.sendBeacon('${other.url}/beacon', 'text')`,
        socket: `new WebSocket('${other.url.replace('http', 'ws')}/socket')`,
    };
    for (const [path, script] of Object.entries(attempts)) {
        expect(await violationsOf(app, script)).toMatch(new RegExp(`^request to .*/${path}$`));
    }
    await fetch(`${other.url}/reachable`);
    other.close();
    expect(received).toEqual(['/reachable']);
});

test('a gesture takes the same page time on any machine', async ({ open }) => {
    const { page, touch, clock } = await open();
    await clock.pause();
    await page.evaluate(() => {
        globalThis.stamps = [];
        document.body.style.touchAction = 'none';
        for (const type of ['touchstart', 'touchmove', 'touchend']) {
            addEventListener(type, (event) => globalThis.stamps.push(Math.round(event.timeStamp)), true);
        }
    });
    await touch.flick({ x: 300, y: 400 }, { x: -150 });
    const stamps = await page.evaluate(() => globalThis.stamps);
    expect(stamps.map((stamp) => stamp - stamps[0])).toEqual([0, 16, 32, 48, 64, 80, 80]);
});
