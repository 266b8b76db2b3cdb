/** The numbers of some items, as a list. */
export type Slots = number[];

/** The same as a bit for each item, so that two sets combine 32 items at a time. */
export type SlotSet = Int32Array;

export function emptySet(size: number): SlotSet {
  return new Int32Array(Math.ceil(size / 32));
}

export function addSlots(set: SlotSet, slots: Slots): void {
  for (let index = slots.length - 1; index >= 0; index--) {
    const slot = slots[index]!;
    // A shift counts modulo 32.
    set[slot >> 5]! |= 1 << slot;
  }
}

/** Adds those of `a` that are also in `b`, or all of them. */
export function addCommon(set: SlotSet, a: SlotSet, b = a): void {
  for (let index = a.length - 1; index >= 0; index--) set[index]! |= a[index]! & b[index]!;
}

export function isEmpty(set: SlotSet): boolean {
  for (let index = set.length - 1; index >= 0; index--) if (set[index] !== 0) return false;
  return true;
}

/** `bySlot[slot]` for each slot of the set. */
export function lookUpEach(set: SlotSet, bySlot: Int32Array): Int32Array {
  const values = new Int32Array(bySlot.length);
  let count = 0;
  for (let index = set.length - 1; index >= 0; index--) {
    // Each turn takes the lowest bit that is set, then clears it.
    for (let bits = set[index]!; bits !== 0; bits &= bits - 1) {
      values[count++] = bySlot[index * 32 + 31 - Math.clz32(bits & -bits)]!;
    }
  }
  return values.subarray(0, count);
}
