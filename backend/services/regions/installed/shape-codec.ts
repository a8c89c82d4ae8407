import type { Position, Shape } from '../geometry.ts';

/** Millionths of a degree, about 10 cm. */
const UNITS_PER_DEGREE = 1e6;

/** Each list as its length and then its items, in 32-bit integers: far quicker to read than JSON. */
export function encodeShape(shape: Shape): Uint8Array {
  const numbers = [shape.length];
  for (const rings of shape) {
    numbers.push(rings.length);
    for (const ring of rings) {
      numbers.push(ring.length);
      for (const [lng, lat] of ring) {
        numbers.push(Math.round(lng * UNITS_PER_DEGREE), Math.round(lat * UNITS_PER_DEGREE));
      }
    }
  }
  return new Uint8Array(Int32Array.from(numbers).buffer);
}

export function decodeShape(bytes: Uint8Array): Shape {
  const numbers = new Int32Array(bytes.buffer, bytes.byteOffset, bytes.length / 4);
  let at = 0;
  const next = (): number => numbers[at++] ?? 0;
  function list<Item>(readItem: () => Item): Item[] {
    const items: Item[] = [];
    for (let left = next(); left > 0; left--) items.push(readItem());
    return items;
  }
  const position = (): Position => [next() / UNITS_PER_DEGREE, next() / UNITS_PER_DEGREE];
  return list(() => list(() => list(position)));
}
