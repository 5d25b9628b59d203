import { exportBundles } from './exportBundles';

const DEVELOPMENT_SOURCE = /^\/(dev|test|scripts|relay|node_modules\/@neaps)\//;

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(1)} MB`;
}

for (const { platform, bundleBytes, assetBytes, sourcePaths } of exportBundles()) {
  // Proves that the source map has the path format that DEVELOPMENT_SOURCE expects.
  if (!sourcePaths.includes('/App.tsx')) {
    throw new Error(`The ${platform} source map does not list /App.tsx.`);
  }
  const developmentPaths = sourcePaths.filter((sourcePath) => DEVELOPMENT_SOURCE.test(sourcePath));
  if (developmentPaths.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentPaths.join(', ')}.`);
  }
  console.log(
    `${platform}: bundle ${formatMegabytes(bundleBytes)}, assets ${formatMegabytes(assetBytes)}, no development code`,
  );
}
