import { readFileSync } from 'node:fs';
import path from 'node:path';

const definitions = path.join(require.resolve('expo-gl/package.json'), '../common/EXWebGLConstants.def');
const CONSTANTS = Object.fromEntries(
    Array.from(
        readFileSync(definitions, 'utf8').matchAll(/^GL_CONSTANT\((\w+)\) \/\* ?(\d+)/gm),
        ([, name, value]) => [name, Number(value)],
    ),
);

const PARAMETERS = {
    [CONSTANTS.VERSION]: 'WebGL 2.0',
    [CONSTANTS.RENDERER]: 'Fake GPU',
    [CONSTANTS.VIEWPORT]: [0, 0, 1, 1],
    [CONSTANTS.SCISSOR_BOX]: [0, 0, 1, 1],
};

const newFrame = () => ({ links: 0, clearsColor: false });

/**
 * A context that draws nothing. It lists its frames, and once `dead` it answers undefined to all, as expo-gl's does.
 * `complaintAbout` plays the compiler: given a shader's source, it returns the log with which to reject it.
 */
export function createContext(complaintAbout) {
    const context = { dead: false, frames: [], programs: [] };
    let frame = newFrame();
    const methods = {
        getParameter: (name) => PARAMETERS[name] ?? 16,
        getExtension: () => null,
        getSupportedExtensions: () => [],
        getContextAttributes: () => ({ alpha: true }),
        getShaderPrecisionFormat: () => ({ precision: 23 }),
        shaderSource: (shader, source) =>
            Object.assign(shader, { source, log: complaintAbout(source) ?? '' }),
        getShaderSource: ({ source }) => source,
        getShaderInfoLog: ({ log }) => log,
        createProgram: () => ({ shaders: [] }),
        attachShader: (program, shader) => program.shaders.push(shader),
        linkProgram(program) {
            frame.links++;
            context.programs.push(program);
        },
        getProgramInfoLog: () => '',
        getProgramParameter: ({ shaders }, name) =>
            name === CONSTANTS.LINK_STATUS ? shaders.every(({ log }) => !log) : 0,
        clear: (mask) => (frame.clearsColor ||= (mask & CONSTANTS.COLOR_BUFFER_BIT) > 0),
        endFrameEXP() {
            context.frames.push(frame);
            frame = newFrame();
        },
    };
    const call = (name, args) =>
        methods[name] ? methods[name](...args) : name.startsWith('create') ? {} : null;
    context.gl = new Proxy(
        { ...CONSTANTS, drawingBufferWidth: 1, drawingBufferHeight: 1 },
        {
            get: (values, name) =>
                name in values || typeof name !== 'string'
                    ? values[name]
                    : (...args) => (context.dead ? undefined : call(name, args)),
        },
    );
    return context;
}
