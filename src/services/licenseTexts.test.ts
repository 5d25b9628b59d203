import { readFileSync } from 'node:fs';

import { loadLicenseParagraphs } from './licenseTexts';

it.each([
  ['lgpl', 'COPYING.LESSER'],
  ['gpl', 'COPYING'],
])('gives %s every word of %s', (licenseId, fileName) => {
  const expectedWords = readFileSync(`assets/map/gshhg/${fileName}`, 'utf8').match(/\S+/g);
  expect(loadLicenseParagraphs(licenseId).join(' ').split(' ')).toEqual(expectedWords);
});

it('joins the lines of a paragraph', () => {
  const [title] = loadLicenseParagraphs('lgpl');
  expect(title).toBe('GNU LESSER GENERAL PUBLIC LICENSE Version 3, 29 June 2007');
});
