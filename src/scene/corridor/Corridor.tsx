import { useMemo } from 'react';
import { PlaneGeometry } from 'three';
import { FADE_END } from '@/timeline/camera/view';
import { FLOOR_HALF_WIDTH, LANE_WIDTH } from '@/timeline/layout/tracks';
import { DRAW_ORDER } from '../drawing/drawOrder';
import { joined } from '../drawing/instancing';
import ShaderMesh, { type Shader } from '../drawing/ShaderMesh';
import { isRich } from '../drawing/uniforms';
import { ARCH } from '../glsl/arch';
import { float } from '../glsl/float';

const HALF_WIDTH = float(FLOOR_HALF_WIDTH);

const shader: Shader = {
    depth: 'none',
    vertex: /* glsl */ `
        ${ARCH}
        out vec3 vPlace;
        out vec4 vBase;
        out vec3 vNeon;
        out float vZ;

        void main() {
            float x = position.x * ${float(2 * FADE_END)};
            float across = position.y + 0.5;
            bool wall = position.z > 0.5;
            vec3 point = wall ? onArch(x, across * 0.55) : vec3(x, 0.0, position.y * 2.0 * (${HALF_WIDTH} + mix(0.06, 0.6, RICH)));
            vec4 clip = uProjection * uView * vec4(point, 1.0);
            gl_Position = clip;
            vPlace = vec3(x, clip.yw);
            vNeon = mix(vec3(1.0), neon(x), DARK);
            vZ = wall ? 99.0 : point.z;

            float hour = mod(uClock.w + x / uClock.y, 24.0);
            float daylight = rise(5.0, 8.0, hour) * fall(19.0, 23.0, hour);
            vec3 byNight = mix(vec3(0.7, 0.69, 0.98), vec3(0.03, 0.03, 0.15), DARK);
            vec3 byDay = mix(vec3(0.93, 0.93, 1.0), vec3(0.075, 0.08, 0.32), DARK);
            float haze = (0.11 + 0.26 * exp(-point.y * 1.1)) * fall(0.55, 1.0, across);
            vBase = wall ? vec4(vNeon * 0.9, 1.0 - 0.6 * DARK) * haze : vec4(mix(byNight, byDay, daylight), 1.0) * 0.86;
        }
    `,
    fragment: /* glsl */ `
        in vec3 vPlace;
        in vec4 vBase;
        in vec3 vNeon;
        in float vZ;

        void main() {
            float grain = max(fwidth(vZ), 1e-5);
            vec4 color = vBase;
            if (RICH < 0.5 || vZ < 50.0) {
                float pastRail = abs(vZ) - ${HALF_WIDTH};
                float onFloor = unit(0.5 - pastRail / grain);
                float fromSeam = abs(fract(vZ / ${float(LANE_WIDTH)}) - 0.5) * ${float(LANE_WIDTH)};
                float seam = unit(1.0 - fromSeam / grain) * step(pastRail, -0.5);
                color = mix(color, vec4(mix(vec3(0.42, 0.38, 0.9), vNeon, DARK), 1.0), seam * 0.13) * onFloor;
                if (RICH > 0.5) {
                    color.rgb += vNeon * bell(pastRail * 3.4) * mix(0.1, 0.3, DARK);
                    float sinceNow = uClock.z - vPlace.x;
                    float wake = exp(-abs(sinceNow) * (sinceNow > 0.0 ? 1.4 : 7.0));
                    color = mix(color, vec4(mix(vec3(0.42, 0.3, 0.98), vec3(0.66, 0.58, 1.0), DARK), 1.0), wake * onFloor * 0.4);
                }
                color = mix(color, vec4(mix(vNeon, vec3(1.0), 0.45), 1.0), unit(0.5 + (0.018 - abs(pastRail)) / grain));
            }
            pixel = color * inSight(vPlace) * (1.0 - DIM * 0.84);
        }
    `,
};

/** The floor with its rails and lanes (z = 0), and in Rich Visuals the glass wall behind it (z = 1). */
export default function Corridor() {
    const geometry = useMemo(() => {
        const floor = new PlaneGeometry(1, 1, 120, 1);
        return isRich() ? joined(floor, new PlaneGeometry(1, 1, 12, 10)) : floor;
    }, []);
    return <ShaderMesh shader={shader} geometry={geometry} order={DRAW_ORDER.corridor} />;
}
