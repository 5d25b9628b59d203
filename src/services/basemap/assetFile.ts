import { Asset } from 'expo-asset';

/** The `file://` URI of a bundled asset. Android copies the asset to its cache on first use. */
export async function loadAssetFileUri(assetModuleId: number): Promise<string> {
  const { localUri, name } = await Asset.fromModule(assetModuleId).downloadAsync();
  if (localUri === null) throw new Error(`Asset "${name}" has no localUri.`);
  return localUri;
}
