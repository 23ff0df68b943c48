import fc from 'fast-check';

/** Generates copies of `bytes` that are truncated, or have up to 16 bytes replaced. */
export function createDamagedCopies(bytes: Uint8Array) {
  const offsets = fc.noBias(fc.nat(bytes.length - 1));
  const edits = fc.array(fc.tuple(offsets, fc.nat(255)), { minLength: 1, maxLength: 16 });
  return fc.oneof(
    { weight: 1, arbitrary: offsets.map(length => bytes.subarray(0, length)) },
    {
      weight: 3,
      arbitrary: edits.map(pairs =>
        Object.assign(Uint8Array.from(bytes), Object.fromEntries(pairs)),
      ),
    },
  );
}
