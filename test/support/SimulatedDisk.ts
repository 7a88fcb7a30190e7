/**
 * Files in memory, with a log of every mutation. A killed process leaves exactly the mutations
 * that it had issued, so replaying a prefix of the log reproduces a kill at that system call.
 */
export class SimulatedDisk {
  files = new Map();
  mutations = [];
  capacity = Infinity;

  /** Returns a view of the file's bytes, or undefined if it does not exist. */
  readFile(fileName) {
    const file = this.files.get(fileName);
    return file?.buffer.subarray(0, file.size);
  }

  getUsedByteCount() {
    return [...this.files.values()].reduce((total, { size }) => total + size, 0);
  }

  /** Returns false, and writes nothing, if the file would grow beyond `capacity`. */
  writeBytes(fileName, offset, bytes) {
    const growth = offset + bytes.length - (this.files.get(fileName)?.size ?? 0);
    if (growth > 0 && this.getUsedByteCount() + growth > this.capacity) return false;
    this.applyMutation({ type: 'write', fileName, offset, bytes });
    return true;
  }

  resizeFile(fileName, size) {
    this.applyMutation({ type: 'resize', fileName, size });
  }

  deleteFile(fileName) {
    if (this.files.has(fileName)) this.applyMutation({ type: 'delete', fileName });
  }

  applyMutation(mutation) {
    const { type, fileName, offset, bytes, size } = mutation;
    this.mutations.push(mutation);
    if (type === 'delete') {
      this.files.delete(fileName);
      return;
    }
    const file = this.files.get(fileName) ?? { buffer: Buffer.alloc(0), size: 0 };
    this.files.set(fileName, file);
    setFileSize(file, type === 'resize' ? size : Math.max(file.size, offset + bytes.length));
    if (type === 'write') file.buffer.set(bytes, offset);
  }

  /** Returns a disk with the same files and an empty log. */
  clone() {
    const disk = new SimulatedDisk();
    for (const [fileName, { size }] of this.files) {
      disk.files.set(fileName, { buffer: Buffer.from(this.readFile(fileName)), size });
    }
    return disk;
  }
}

function setFileSize(file, size) {
  if (size > file.buffer.length) file.buffer = Buffer.concat([file.buffer], size * 2);
  if (size < file.size) file.buffer.fill(0, size);
  file.size = size;
}
