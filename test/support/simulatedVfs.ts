// An SQLite VFS over SimulatedDisk. A path is "<disk id>/<file name>".
import { randomUUID } from 'node:crypto';
import { runInThisContext } from 'node:vm';

// Test files in one Jest worker share the SQLite instance, but each loads this module anew.
const VFS_NAME = `simulated-${randomUUID().slice(0, 8)}`;
const SECTOR_SIZE = 4096;
const MAX_PATH_LENGTH = 256;

const disksById = new Map();
const openFilesByPointer = new Map();

/** Opens `fileName` on `disk`, below the encryption layer. */
export function openOnDisk(sqlite, disk, fileName) {
  if (!sqlite.capi.sqlite3_vfs_find(VFS_NAME)) installVfs(sqlite);
  const diskId = randomUUID();
  disksById.set(diskId, disk);
  const database = new sqlite.oo1.DB(`${diskId}/${fileName}`, 'c', `multipleciphers-${VFS_NAME}`);
  database.onclose = { after: () => disksById.delete(diskId) };
  return database;
}

function installVfs(sqlite) {
  const { capi } = sqlite;
  const ioStruct = new capi.sqlite3_io_methods();
  ioStruct.$iVersion = 1;
  const defaultVfs = new capi.sqlite3_vfs(capi.sqlite3_vfs_find('unix-none'));
  const vfsStruct = Object.assign(new capi.sqlite3_vfs(), {
    $iVersion: 2,
    $szOsFile: capi.sqlite3_file.structInfo.sizeof,
    $mxPathname: MAX_PATH_LENGTH,
    $xRandomness: defaultVfs.$xRandomness,
    $xSleep: defaultVfs.$xSleep,
    $xCurrentTimeInt64: defaultVfs.$xCurrentTimeInt64,
  });
  sqlite.vfs.installVfs({
    io: { struct: ioStruct, methods: wrapForMainRealm(createIoMethods(sqlite)) },
    vfs: {
      struct: vfsStruct,
      methods: wrapForMainRealm(createVfsMethods(sqlite, ioStruct)),
      name: VFS_NAME,
    },
  });
}

/** SQLite is loaded outside Jest's sandbox, and checks each method with `instanceof Function`. */
function wrapForMainRealm(methods) {
  const wrapMethod = runInThisContext('(method) => (...args) => method(...args)');
  return Object.fromEntries(
    Object.entries(methods).map(([name, method]) => [name, wrapMethod(method)])
  );
}

function createVfsMethods({ capi, wasm }, ioStruct) {
  function resolvePath(pathPointer) {
    const [diskId, fileName] = wasm.cstrToJs(pathPointer).split('/');
    return { disk: disksById.get(diskId), fileName };
  }

  return {
    xOpen(_vfs, pathPointer, filePointer, flags, outputFlagsPointer) {
      const { disk, fileName } = resolvePath(pathPointer);
      if (!disk.files.has(fileName)) disk.resizeFile(fileName, 0);
      openFilesByPointer.set(filePointer, { disk, fileName });
      new capi.sqlite3_file(filePointer).$pMethods = ioStruct.pointer;
      if (outputFlagsPointer) wasm.poke32(outputFlagsPointer, flags);
      return capi.SQLITE_OK;
    },
    xDelete(_vfs, pathPointer) {
      const { disk, fileName } = resolvePath(pathPointer);
      disk.deleteFile(fileName);
      return capi.SQLITE_OK;
    },
    xAccess(_vfs, pathPointer, _flags, resultPointer) {
      const { disk, fileName } = resolvePath(pathPointer);
      wasm.poke32(resultPointer, disk.files.has(fileName) ? 1 : 0);
      return capi.SQLITE_OK;
    },
    xFullPathname(_vfs, pathPointer, maxLength, resultPointer) {
      wasm.cstrncpy(resultPointer, pathPointer, maxLength);
      return capi.SQLITE_OK;
    },
    xGetLastError: () => 0,
  };
}

function createIoMethods({ capi, wasm }) {
  return {
    xRead(filePointer, bufferPointer, byteCount, offset) {
      const { disk, fileName } = openFilesByPointer.get(filePointer);
      const bytes = disk.readFile(fileName).subarray(Number(offset), Number(offset) + byteCount);
      wasm.heap8u().fill(0, bufferPointer, bufferPointer + byteCount);
      wasm.heap8u().set(bytes, bufferPointer);
      return bytes.length < byteCount ? capi.SQLITE_IOERR_SHORT_READ : capi.SQLITE_OK;
    },
    xWrite(filePointer, bufferPointer, byteCount, offset) {
      const { disk, fileName } = openFilesByPointer.get(filePointer);
      const bytes = wasm.heap8u().slice(bufferPointer, bufferPointer + byteCount);
      return disk.writeBytes(fileName, Number(offset), bytes) ? capi.SQLITE_OK : capi.SQLITE_FULL;
    },
    xTruncate(filePointer, size) {
      const { disk, fileName } = openFilesByPointer.get(filePointer);
      disk.resizeFile(fileName, Number(size));
      return capi.SQLITE_OK;
    },
    xFileSize(filePointer, resultPointer) {
      const { disk, fileName } = openFilesByPointer.get(filePointer);
      wasm.poke64(resultPointer, BigInt(disk.readFile(fileName).length));
      return capi.SQLITE_OK;
    },
    // No other process holds a lock, so SQLite rolls back any journal file that it finds.
    xCheckReservedLock(_filePointer, resultPointer) {
      wasm.poke32(resultPointer, 0);
      return capi.SQLITE_OK;
    },
    xClose(filePointer) {
      openFilesByPointer.delete(filePointer);
      return capi.SQLITE_OK;
    },
    xSync: () => capi.SQLITE_OK,
    xLock: () => capi.SQLITE_OK,
    xUnlock: () => capi.SQLITE_OK,
    xFileControl: () => capi.SQLITE_NOTFOUND,
    xSectorSize: () => SECTOR_SIZE,
    xDeviceCharacteristics: () => 0,
  };
}
