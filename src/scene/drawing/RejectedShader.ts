import type { WebGLDebug } from 'three';

/** Drivers name a line as "0:12" or "0(12)". */
const LINE_NUMBER = /\b0[:(](\d+)/g;

/** The phone's driver would not compile or link a program. */
export class RejectedShader extends Error {
    /** The driver's name and its words, with the lines that it names. Shaders hold no event text. */
    constructor(readonly log: string) {
        super('The graphics driver rejected a shader');
    }
}

function complaintAbout(gl: WebGLRenderingContext, stage: string, shader: WebGLShader): string[] {
    const log = gl.getShaderInfoLog(shader)?.trim();
    if (!log) return [];
    const lines = gl.getShaderSource(shader)?.split('\n') ?? [];
    const named = new Set(Array.from(log.matchAll(LINE_NUMBER), ([, number]) => Number(number)));
    const quoted = [...named].filter((number) => lines[number - 1]);
    return [`${stage}: ${log}`, ...quoted.map((number) => `${number} | ${lines[number - 1].trim()}`)];
}

/** Without this three only logs the rejection, and goes on drawing nothing. */
export const throwRejection: WebGLDebug['onShaderError'] = (gl, program, vertex, fragment) => {
    const log = [
        `${gl.getParameter(gl.RENDERER)}, ${gl.getParameter(gl.VERSION)}`,
        gl.getProgramInfoLog(program)?.trim(),
        ...complaintAbout(gl, 'Vertex shader', vertex),
        ...complaintAbout(gl, 'Fragment shader', fragment),
    ];
    throw new RejectedShader(log.filter(Boolean).join('\n'));
};
