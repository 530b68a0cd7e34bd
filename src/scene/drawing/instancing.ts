import {
    DynamicDrawUsage,
    InstancedBufferGeometry,
    InstancedInterleavedBuffer,
    InterleavedBufferAttribute,
    BufferGeometry,
} from 'three';
import { mergeGeometries } from 'three/examples/jsm/utils/BufferGeometryUtils.js';

/** Flat shapes as one geometry, for one draw call. A shader tells them apart by z, which is each one's index. */
export const joined = (...parts: BufferGeometry[]): BufferGeometry =>
    mergeGeometries(parts.map((part, index) => part.translate(0, 0, index)));

/** Copies of a shape that differ only by `gl_InstanceID`, or by the attributes of an InstanceTable. */
function instanced(shape: BufferGeometry, count: number): InstancedBufferGeometry {
    const geometry = new InstancedBufferGeometry()
        .setIndex(shape.index)
        .setAttribute('position', shape.getAttribute('position'));
    geometry.instanceCount = count;
    return geometry;
}

/** Many tiny instances leave a GPU mostly idle, so small shapes are drawn this many to an instance. */
const BATCH = 16;

/** At least `count` copies of a shape that is `joined` from `parts`. Its shader includes `batchGlsl`. */
export function batched(parts: BufferGeometry[], count: number): InstancedBufferGeometry {
    const copies = Array.from({ length: BATCH }, () =>
        parts.map((part) =>
            new BufferGeometry()
                .setIndex(part.index)
                .setAttribute('position', part.getAttribute('position').clone()),
        ),
    );
    return instanced(joined(...copies.flat()), Math.ceil(count / BATCH));
}

/** Which copy of a batched shape a vertex belongs to, and which of its parts. */
export const batchGlsl = (partCount: number): string => /* glsl */ `
#define COPY (gl_InstanceID * ${BATCH} + int(position.z + 0.5) / ${partCount})
#define PART float(int(position.z + 0.5) % ${partCount})
`;

/** A fixed buffer with a row of floats for each instance. It is always sent whole: expo-gl mishandles ranges. */
export class InstanceTable {
    private readonly buffer: InstancedInterleavedBuffer;
    private readonly geometries: InstancedBufferGeometry[] = [];

    /** `columns` gives each attribute's name and size. */
    constructor(
        private readonly columns: Record<string, number>,
        capacity: number,
    ) {
        const stride = Object.values(columns).reduce((sum, size) => sum + size);
        this.buffer = new InstancedInterleavedBuffer(new Float32Array(capacity * stride), stride);
        this.buffer.setUsage(DynamicDrawUsage);
    }

    /** Draws the shape once for each row. */
    geometryOf(shape: BufferGeometry): InstancedBufferGeometry {
        const geometry = instanced(shape, 1);
        let offset = 0;
        for (const [name, size] of Object.entries(this.columns)) {
            geometry.setAttribute(name, new InterleavedBufferAttribute(this.buffer, size, offset));
            offset += size;
        }
        this.geometries.push(geometry);
        return geometry;
    }

    /** With no items, one row of zeros stays, which shaders draw as nothing: a driver warms up only on a real draw. */
    fill<Item>(items: readonly Item[], rowOf: (item: Item) => number[]): void {
        const { array, stride, count: capacity } = this.buffer;
        const count = Math.min(items.length, capacity);
        array.fill(0, 0, stride);
        for (let index = 0; index < count; index++) array.set(rowOf(items[index]), index * stride);
        for (const geometry of this.geometries) geometry.instanceCount = Math.max(1, count);
        this.buffer.needsUpdate = true;
    }
}
