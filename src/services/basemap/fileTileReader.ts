import { File, FileMode, type FileHandle } from 'expo-file-system';

import archiveAsset from '../../../assets/map/basemap.bin';
import { loadAssetFileUri } from './assetFile';
import { createTileReader, type TileReader } from './tileReader';

/** Reads the bundled archive by byte range. Opens nothing until the first request. */
export function createFileTileReader(): TileReader {
  // The handle stays open, so reads continue if Android clears the cache that holds the file.
  let fileHandle: FileHandle | undefined;

  return createTileReader(async ({ offset, length }) => {
    // The default mode also requests write access, which the iOS app bundle denies.
    fileHandle ??= new File(await loadAssetFileUri(archiveAsset)).open(FileMode.ReadOnly);
    fileHandle.offset = offset;
    return fileHandle.readBytes(length);
  });
}
