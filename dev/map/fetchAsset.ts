import { Asset } from 'expo-asset';

/** Called at start-up, so that the asset stays available offline, as a phone's files do. */
export function fetchAsset(assetModuleId: number): Promise<Response> {
  return fetch(Asset.fromModule(assetModuleId).uri);
}
