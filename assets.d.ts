declare module '*.css';

// Metro resolves an asset import to a module id that expo-asset loads.
declare module '*.html' {
  const assetModuleId: number;
  export default assetModuleId;
}

declare module '*.bin' {
  const assetModuleId: number;
  export default assetModuleId;
}
