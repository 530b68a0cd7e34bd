import { FLOOR_HALF_WIDTH } from '@/timeline/layout/tracks';
import { float } from './float';

const CENTER_Y = 1.15;
const DIP = Math.atan2(CENTER_Y, FLOOR_HALF_WIDTH);

/** The corridor's round section, from the floor's far edge (0) over the top to its near edge (1). */
export const ARCH = /* glsl */ `
vec3 onArch(float x, float t) {
    float angle = mix(${float(-DIP)}, ${float(Math.PI + DIP)}, t);
    vec2 around = vec2(sin(angle), -cos(angle)) * ${float(Math.hypot(CENTER_Y, FLOOR_HALF_WIDTH))};
    return vec3(x, ${float(CENTER_Y)} + around.x, around.y);
}
`;
