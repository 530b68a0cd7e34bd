import { useFrame } from '@react-three/fiber/native';
import { useMemo, useRef } from 'react';
import { PlaneGeometry } from 'three';
import { world } from '@/runtime/view/world';
import { FADE_END } from '@/timeline/camera/view';
import { RULER_Z, type Tick } from '@/timeline/labels/ruler';
import { FLOOR_HALF_WIDTH } from '@/timeline/layout/tracks';
import { DRAW_ORDER } from '../drawing/drawOrder';
import { InstanceTable, joined } from '../drawing/instancing';
import ShaderMesh, { type Shader } from '../drawing/ShaderMesh';
import { hoursOf, isRich } from '../drawing/uniforms';
import { ARCH } from '../glsl/arch';
import { float } from '../glsl/float';

const KIND = { fine: 1, step: 2, midnight: 3, now: 4 };
const MAX_TICKS = 512;

// Ribbons that face the eye, because a GL line may be a single pixel wide on a phone.
const shader: Shader = {
    depth: 'none',
    vertex: /* glsl */ `
        ${ARCH}
        in vec2 aTick; // hours, kind
        out vec3 vPlace;
        out vec4 vCore;
        out vec4 vGlow;
        out vec3 vAcross; // from -1 to 1, the share of that which is the line itself, strength

        void main() {
            int kind = int(aTick.y + 0.5);
            bool fine = kind == ${KIND.fine};
            bool now = kind == ${KIND.now};
            float bold = kind == ${KIND.midnight} ? mix(0.1, 1.0, rise(0.15, 0.5, uClock.y)) : now ? 0.2 : 0.0;
            float x = now ? uClock.z : xOfHours(aTick.x);
            float t = position.x + 0.5;
            vec3 tint = now ? vec3(0.66, 0.52, 1.0) : neon(x);
            vec3 ink = now ? vec3(0.36, 0.24, 0.95) : vec3(0.24, 0.18, 0.62);

            vec3 point = vec3(x, 0.0, mix(${float(-FLOOR_HALF_WIDTH)}, ${float(FLOOR_HALF_WIDTH)}, t));
            vec3 heading = vec3(0.0, 0.0, 1.0);
            float line = now ? 0.02 : fine ? 0.007 : 0.011;
            float glow = 0.0;
            float strength = now ? 1.0 : fine ? 0.2 : 0.42;
            vec3 color = now ? mix(ink, vec3(1.0), DARK) : mix(vec3(0.42, 0.38, 0.9), tint, DARK);
            if (position.z > 1.5) {
                point.z = mix(${float(FLOOR_HALF_WIDTH)}, fine ? ${float(FLOOR_HALF_WIDTH + 0.16)} : ${float(RULER_Z)}, t);
                line *= now ? 1.0 : 1.4;
                strength = fine ? 0.75 : 1.0;
                color = mix(ink, vec3(0.88, 0.9, 1.0), DARK);
            } else if (position.z > 0.5) {
                t *= fine ? 0.6 : 1.0;
                point = onArch(x, t);
                heading = onArch(x, t + 0.01) - point;
                line = fine ? 0.011 : 0.02 + 0.034 * bold;
                // Seen edge on, a wide ribbon would fan out into spikes where the hoop turns back.
                float faceOn = rise(0.0, 0.4, abs(dot(uView[0].xyz, direction((uView * vec4(point, 1.0)).xyz))));
                glow = fine ? 0.0 : RICH * (0.16 + 0.3 * bold) * mix(0.15, 1.0, faceOn);
                strength = fine ? 0.55 * fall(0.25, 0.6, t) : mix(0.22 + 0.3 * bold, 0.74 + 0.26 * bold, max(fall(0.38, 0.75, t), 0.7 * rise(0.9, 1.0, t)));
                color = mix(now ? ink : vec3(1.0), mix(tint, vec3(1.0), fine ? 0.15 : (0.45 + 0.45 * bold) * strength), DARK);
            }

            vec3 seen = (uView * vec4(point, 1.0)).xyz;
            float pointSize = -seen.z * 2.0 / (uProjection[1][1] * uScreen.y);
            float halfWidth = line + max(glow, pointSize);
            seen += direction(cross(mat3(uView) * heading, seen)) * position.y * 2.0 * halfWidth;
            vec4 clip = uProjection * vec4(seen, 1.0);
            bool spared = fine && RICH < 0.5 && abs(position.z - 1.0) < 0.5;
            gl_Position = kind == 0 || spared || abs(x) > ${float(FADE_END)} ? CULLED : clip;
            vPlace = vec3(x, clip.yw);
            vCore = vec4(color, 1.0 - 0.45 * DARK);
            vGlow = glow > 0.0 ? mix(vec4(color, 1.0) * 0.24, vec4(tint * 0.7, 0.0), DARK) : vec4(0.0);
            vAcross = vec3(position.y * 2.0, line / halfWidth, strength * (1.0 - DIM * 0.93));
        }
    `,
    fragment: /* glsl */ `
        in vec3 vPlace;
        in vec4 vCore;
        in vec4 vGlow;
        in vec3 vAcross;

        void main() {
            float grain = max(fwidth(vAcross.x), 1e-4);
            float off = min(abs(vAcross.x), 1.0);
            float core = unit(0.5 + (vAcross.y - off) / grain) * unit(2.0 * vAcross.y / grain);
            float spill = 1.0 - off;
            pixel = mix(vGlow * spill * spill * (1.0 + spill * 0.4), vCore, core) * vAcross.z * inSight(vPlace);
        }
    `,
};

/** Three strips, told apart by z: the line across the floor (0), the arch (1) and the ruler's tick (2). */
const ribShape = (archSegments: number) =>
    joined(...[1, archSegments, 1].map((segments) => new PlaneGeometry(1, 1, segments, 1)));

const rowOf = (tick: Tick | null) =>
    tick
        ? [hoursOf(tick.time), tick.date ? KIND.midnight : tick.major ? KIND.step : KIND.fine]
        : [0, KIND.now];

/** A hoop for each tick of the ruler, and one for now. */
export default function Ribs() {
    const table = useMemo(() => new InstanceTable({ aTick: 2 }, MAX_TICKS), []);
    const geometry = useMemo(() => table.geometryOf(ribShape(isRich() ? 40 : 32)), [table]);
    const filledWith = useRef<Tick[]>(null);
    useFrame(() => {
        if (filledWith.current === world.ticks) return;
        filledWith.current = world.ticks;
        table.fill([...world.ticks, null], rowOf);
    });
    return <ShaderMesh shader={shader} geometry={geometry} order={DRAW_ORDER.ribs} />;
}
