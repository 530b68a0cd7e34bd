import { useFrame } from '@react-three/fiber/native';
import { useMemo, useRef } from 'react';
import { PlaneGeometry } from 'three';
import { titleMarks } from '@/runtime/labels/labelPool';
import { DRAW_ORDER } from '../drawing/drawOrder';
import { InstanceTable, joined } from '../drawing/instancing';
import ShaderMesh, { type Shader } from '../drawing/ShaderMesh';

const MAX_TITLES = 32;

// Three quads, told apart by z: the haze (0), the leader (1) and its pin (2). Only the pin is in front of capsules,
// so a leader passes behind those that are not its own.
const shader: Shader = {
    depth: 'tested',
    vertex: /* glsl */ `
        in vec4 aBox;    // the title's left, top, width and height, in points
        in vec4 aLeader; // its end at the title and at the capsule; all zero for none
        out vec4 vFromMiddle; // in points, and the half-size of the haze's flat part
        out float vPart;

        void main() {
            vPart = position.z;
            vec2 run = aLeader.zw - aLeader.xy;
            vec2 corner = position.xy * 8.0;
            vec2 point = aLeader.zw + corner;
            bool shown = dot(run, run) > 0.0;
            vFromMiddle = vec4(corner, 0.0, 0.0);
            if (vPart < 0.5) {
                vFromMiddle = vec4(position.xy * (aBox.zw + vec2(40.0, 20.0)), aBox.zw * 0.5 - vec2(10.0, 5.0));
                point = aBox.xy + aBox.zw * 0.5 + vFromMiddle.xy;
                shown = aBox.z > 0.0;
            } else if (vPart < 1.5) {
                vec2 across = direction(vec3(-run.y, run.x, 0.0)).xy;
                point = mix(aLeader.xy, aLeader.zw, position.x + 0.5) + across * corner.y;
                vFromMiddle.x = 0.0;
            }
            vec2 clip = (point / uScreen.xy * 2.0 - 1.0) * vec2(1.0, -1.0);
            gl_Position = shown && DIM < 0.15 ? vec4(clip, vPart > 1.5 ? -0.999 : 0.999, 1.0) : CULLED;
        }
    `,
    fragment: /* glsl */ `
        in vec4 vFromMiddle;
        in float vPart;

        void main() {
            vec2 outside = max(abs(vFromMiddle.xy) - vFromMiddle.zw, 0.0);
            float away = length(outside);
            vec3 ink = vec3(0.1, 0.08, 0.31);
            vec4 haze = mix(vec4(0.9, 0.9, 1.0, 1.0) * 0.18, vec4(0.08, 0.085, 0.37, 1.0) * 0.7, DARK);
            vec4 color = haze * fall(0.0, 15.0, length(outside * vec2(0.5, 1.0)));
            if (vPart > 0.5) color = vec4(mix(ink, vec3(0.9, 0.91, 1.0), DARK), 1.0) * fall(0.2, 0.9, away) * 0.75;
            if (vPart > 1.5) color = vec4(mix(vec3(1.0), ink, 0.6 * rise(1.3, 1.9, away)), 1.0) * fall(1.9, 2.6, away);
            pixel = color * fall(0.0, 0.15, DIM);
        }
    `,
};

/** A haze that keeps each title readable over the ribs, and its leader. A blur on native text would cost frames. */
export default function TitleMarks() {
    const table = useMemo(() => new InstanceTable({ aBox: 4, aLeader: 4 }, MAX_TITLES), []);
    const geometry = useMemo(
        () => table.geometryOf(joined(new PlaneGeometry(), new PlaneGeometry(), new PlaneGeometry())),
        [table],
    );
    const filledWith = useRef<number[][]>(null);
    useFrame(() => {
        if (filledWith.current !== titleMarks.rows) table.fill(titleMarks.rows, (row) => row);
        filledWith.current = titleMarks.rows;
    });
    return <ShaderMesh shader={shader} geometry={geometry} order={DRAW_ORDER.titleMarks} />;
}
