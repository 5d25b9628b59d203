export type LicenseId = 'lgpl' | 'gpl';

/**
 * The paragraphs of a GSHHG license, without the source's fixed line breaks. licenses.json holds
 * COPYING.LESSER and COPYING, since Metro imports no file without an extension.
 * The inline `require` keeps it unevaluated until the first call.
 */
export function loadLicenseParagraphs(licenseId: LicenseId): string[] {
  const texts = require('../../assets/map/gshhg/licenses.json') as Record<LicenseId, string>;
  return texts[licenseId]
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '));
}
