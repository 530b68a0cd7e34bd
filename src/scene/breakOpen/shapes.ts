import { PlaneGeometry, RingGeometry } from 'three';
import { MAX_MOTES } from '@/timeline/breakOpen/core';
import { SHELL } from '@/timeline/breakOpen/shellFormat';
import { batched, joined } from '../drawing/instancing';
import { EMBER_COUNT } from './emberShader';

/** A strip whose x is 0 or 1, and whose y runs from 0 to 1. Reversed, its triangles face the other way. */
const strip = (segments: number, reversed: boolean) =>
    new PlaneGeometry(1, 1, 1, segments).scale(reversed ? -1 : 1, 1, 1).translate(0.5, 0.5, 0);

const quad = (columns = 1) => new PlaneGeometry(2, 2, columns, 1);

/** Templates only: the vertex shaders give them their places. */
export const breakOpenShapes = () => ({
    // A wedge's outer face, inner face and wall.
    shell: batched([strip(5, true), strip(3, false), strip(1, false)], SHELL.OUTLINE_TEXELS),
    embers: batched([quad()], EMBER_COUNT),
    backlight: joined(new RingGeometry(0, 1, 180, 7), quad()),
    core: joined(quad(), quad(96), quad(), ...Array.from({ length: MAX_MOTES }, () => quad())),
});
