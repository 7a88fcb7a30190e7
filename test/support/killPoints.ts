import fc from 'fast-check';
import { KEY_FILE_NAME } from './diskStorage';

/**
 * Runs `operation` on a copy of `initialDisk`. Returns the resulting disk and `killCount` seeded
 * disks, each as a kill would leave it: no rollback, no close, and the last write possibly torn.
 */
export async function simulateKills(initialDisk, operation, killCount) {
  const finalDisk = initialDisk.clone();
  await operation(finalDisk);
  const mutations = [...finalDisk.mutations];
  const killedDisks = selectKillPoints(mutations, killCount).map((killPoint) =>
    replayMutations(initialDisk, mutations, killPoint)
  );
  return { finalDisk, killedDisks };
}

/** Deleting a file is what commits, so both sides of each deletion precede the random points. */
function selectKillPoints(mutations, killCount) {
  const commitPoints = mutations
    .flatMap(({ type }, index) => (type === 'delete' ? [index, index + 1] : []))
    .map((index) => ({ index, writtenPercent: 0 }));
  const randomPoint = fc.record({
    index: fc.nat(mutations.length - 1),
    writtenPercent: fc.nat(99),
  });
  return [...commitPoints, ...fc.sample(fc.noBias(randomPoint), killCount)].slice(0, killCount);
}

function replayMutations(initialDisk, mutations, { index, writtenPercent }) {
  const disk = initialDisk.clone();
  for (const mutation of mutations.slice(0, index)) disk.applyMutation(mutation);

  const { type, fileName, offset, bytes } = mutations[index] ?? {};
  // The phone's key store writes atomically.
  if (type === 'write' && fileName !== KEY_FILE_NAME && writtenPercent > 0) {
    disk.writeBytes(fileName, offset, bytes.subarray(0, (bytes.length * writtenPercent) / 100));
  }
  return disk;
}
