import type { GL_LIMITS } from './glLimits';

/** Totals since the page loaded. */
export interface Counts {
    contexts: number;
    frames: number;
    glCalls: number;
    drawCalls: number;
    links: number;
    blockingCalls: number;
    /** Buffers, textures, programs and the like that were created and not yet deleted. */
    liveObjects: number;
    /** Of both React trees: the views and the scene. */
    commits: number;
    haptics: number;
}

export interface Frame {
    /** performance.now() at its end. */
    at: number;
    glCalls: number;
    drawCalls: number;
    triangles: number;
}

export interface Probe {
    counts: Counts;
    frames: Frame[];
    /** What the app handed to another app. Nothing is opened. */
    openedLinks: string[];
    /** The last value sent to each uniform, by name. */
    uniforms: Record<string, number[]>;
    /** Where the page last saw the first finger. */
    finger: { x: number; y: number };
    setPaint(paint: boolean): void;
    /** Waits for the browser's own next frame, whatever the test clock is doing. */
    realFrame(): Promise<number>;
}

declare global {
    var probe: Probe;
    var reportViolation: (message: string) => void;
}

interface ProbeOptions {
    limits: typeof GL_LIMITS;
    paint: boolean;
    watchGl: boolean;
}

type Gl = WebGL2RenderingContext;
type GlMethod = (this: Gl, ...args: unknown[]) => unknown;

/** Runs in the page before the app, so it refers to nothing outside itself. */
export function installProbe({ limits, paint, watchGl }: ProbeOptions): void {
    const counts: Counts = {
        contexts: 0,
        frames: 0,
        glCalls: 0,
        drawCalls: 0,
        links: 0,
        blockingCalls: 0,
        liveObjects: 0,
        commits: 0,
        haptics: 0,
    };
    const contexts = new Map<Gl, { frames: number; flipY: boolean }>();
    const uniformNames = new Map<unknown, string>();
    const prototype = WebGL2RenderingContext.prototype;
    const { enable, disable, RASTERIZER_DISCARD, UNPACK_FLIP_Y_WEBGL, RGB, RGBA, ALPHA, LUMINANCE } =
        prototype;
    let frame = { glCalls: 0, drawCalls: 0, triangles: 0 };

    const realRequestFrame = requestAnimationFrame.bind(window);

    globalThis.probe = {
        counts,
        frames: [],
        openedLinks: [],
        uniforms: {},
        finger: { x: 0, y: 0 },
        realFrame: () => new Promise(realRequestFrame),
        // Unpainted draws are still checked and counted. They skip the pixels, which are slow in software.
        setPaint(on) {
            paint = on;
            for (const gl of contexts.keys()) (on ? disable : enable).call(gl, RASTERIZER_DISCARD);
        },
    };

    const valuesOf = (names: string[]) => names.map((name): unknown => Reflect.get(prototype, name));
    const pixelStoreValues = valuesOf(limits.pixelStoreNames);
    const unreadableBindings = valuesOf(
        Object.keys(prototype).filter(
            (name) => /_BINDING(_|$)/.test(name) && !limits.readableBindings.includes(name),
        ),
    );
    const flippableFormats: unknown[] = [RGB, RGBA, ALPHA, LUMINANCE, prototype.LUMINANCE_ALPHA];

    /** Why expo-gl would get these arguments wrong. */
    function faultIn(name: string, args: unknown[], flipY: boolean): string | false {
        if (limits.lacking.includes(name)) return 'expo-gl lacks it';
        if (name === 'getParameter')
            return unreadableBindings.includes(args[0]) && 'it cannot read a binding';
        if (name === 'pixelStorei') return !pixelStoreValues.includes(args[0]) && 'the setting is ignored';
        if (/^(buffer(Sub)?Data|uniformMatrix.*)$/.test(name))
            return args.length > 3 && 'the range is ignored';
        if (/^uniform\d.*v$/.test(name)) return args.length > 2 && 'the range is ignored';
        if (!/^tex(Sub)?Image/.test(name)) return false;
        const [format, , pixels] = args.slice(-3);
        if (pixels === null) return name.includes('Sub') && 'null pixels overrun native memory';
        if (!ArrayBuffer.isView(pixels)) return 'pixels must be one whole typed array';
        return flipY && !flippableFormats.includes(format) && 'flipping this format overruns native memory';
    }

    for (const [name, { value }] of Object.entries(Object.getOwnPropertyDescriptors(prototype))) {
        if (!watchGl || typeof value !== 'function' || name === 'constructor') continue;
        const blocks = new RegExp(limits.blocking).test(name);
        const links = name === 'linkProgram';
        const draws = /^draw(Arrays|Elements|RangeElements)/.test(name);
        const objects = Number(name.startsWith('create')) - Number(name.startsWith('delete'));
        const watched: GlMethod = function (...args) {
            const context = contexts.get(this) ?? { frames: 0, flipY: false };
            const fault =
                faultIn(name, args, context.flipY) ||
                ((blocks || links) &&
                    context.frames >= limits.warmUpFrames &&
                    'it stalls a frame after warm-up');
            if (fault) reportViolation(`gl.${name}: ${fault}`);
            if (name === 'pixelStorei' && args[0] === UNPACK_FLIP_Y_WEBGL) context.flipY = Boolean(args[1]);
            counts.glCalls++;
            frame.glCalls++;
            counts.blockingCalls += Number(blocks);
            counts.links += Number(links);
            counts.liveObjects += objects;
            if (draws) {
                counts.drawCalls++;
                frame.drawCalls++;
                const corners = Number(args[name.includes('Arrays') ? 2 : 1]);
                frame.triangles += (corners / 3) * (name.endsWith('Instanced') ? Number(args.at(-1)) : 1);
            }
            if (name.startsWith('uniform')) {
                const last = args.at(-1) as ArrayLike<number>;
                const values = name.endsWith('v') ? Array.from(last) : (args.slice(1) as number[]);
                probe.uniforms[uniformNames.get(args[0]) ?? ''] = values;
            }
            // Unpainted, only some frames reach software GL, which would otherwise fall behind and starve the page.
            if (draws && !paint && context.frames % 12 > 0) return undefined;
            const result = (value as GlMethod).apply(this, args);
            if (name === 'getUniformLocation') uniformNames.set(result, String(args[1]));
            return result;
        };
        Reflect.set(prototype, name, watched);
    }

    // fiber ends each frame with this call of expo-gl's, whose web build assigns an empty function to it.
    function endFrame(this: Gl) {
        contexts.get(this)!.frames++;
        counts.frames++;
        console.timeStamp('frame');
        probe.frames.push({ at: performance.now(), ...frame });
        frame = { glCalls: 0, drawCalls: 0, triangles: 0 };
    }
    Object.defineProperty(prototype, 'endFrameEXP', { get: () => endFrame, set() {}, configurable: true });

    const { getContext } = HTMLCanvasElement.prototype;
    Reflect.set(
        HTMLCanvasElement.prototype,
        'getContext',
        function (this: unknown, kind: string, wishes?: object) {
            // Android has no antialiasing.
            const gl = getContext.call(this, kind, { ...wishes, antialias: false });
            if (gl instanceof WebGL2RenderingContext && !contexts.has(gl)) {
                contexts.set(gl, { frames: 0, flipY: false });
                counts.contexts++;
                probe.setPaint(paint);
            }
            return gl;
        },
    );

    const noteFinger = ({ clientX: x, clientY: y }: PointerEvent | Touch) => (probe.finger = { x, y });
    const listening = { capture: true, passive: true };
    addEventListener('pointerdown', (event) => event.isPrimary && noteFinger(event), listening);
    addEventListener('pointermove', (event) => event.isPrimary && noteFinger(event), listening);
    // Pointer events stop once the browser scrolls.
    addEventListener('touchmove', (event) => noteFinger(event.touches[0]), listening);

    let renderers = 0;
    Reflect.set(globalThis, '__REACT_DEVTOOLS_GLOBAL_HOOK__', {
        supportsFiber: true,
        renderers: new Map(),
        inject: () => ++renderers,
        onCommitFiberRoot: () => counts.commits++,
        onCommitFiberUnmount() {},
    });
    navigator.vibrate = () => ++counts.haptics > 0;
    window.open = (url) => {
        probe.openedLinks.push(String(url));
        return null;
    };
}
