import { expect, test } from '@playwright/test';

import { openApp } from './openApp';

test.beforeEach(({ page }) => openApp(page, '/stations'));

function getRows(page) {
  return page.getByRole('button', { name: /(Tide|Current) station/ });
}

test('check 12: a fresh install lists 6,252 stations', async ({ page }) => {
  await expect(page.getByText('6,252 stations')).toBeVisible();
});

test('check 5: a sector and the type "river" limit the list and the picker', async ({ page }) => {
  await page.getByRole('button', { name: 'Sector' }).click();
  await page.getByRole('checkbox', { name: 'Boston' }).click();
  await page.getByRole('button', { name: /^Show \d+ stations/ }).click();
  await page.getByRole('button', { name: 'Water type' }).click();
  await page.getByRole('radio', { name: 'River' }).click();
  await expect(getRows(page).first()).toHaveAccessibleName(/Mystic River, MA/);

  await page.getByRole('button', { name: 'Waterbody' }).click();
  await expect(page.getByRole('radio', { name: 'Charles River' })).toBeVisible();
  await expect(page.getByRole('radio', { name: /Harbor,|Bay,|Hudson/ })).toHaveCount(0);
});

test('filters persist across a reload', async ({ page }) => {
  await page.getByRole('button', { name: 'Type', exact: true }).click();
  await page.getByRole('radio', { name: /^Currents/ }).click();
  await page.reload();
  await expect(page.getByRole('button', { name: 'Type: Currents' })).toBeVisible();
});

test('a search with a typo opens the station', async ({ page }) => {
  await page.getByRole('textbox').pressSequentially('fridy harbor');
  await page.getByRole('button', { name: /^Friday Harbor.*9449880/ }).click();
  await expect(page).toHaveURL(/station\/9449880/);
});

test('the letter index lands on the first station of each letter', async ({ page }) => {
  for (const [letter, firstName] of [
    ['S', 'S. Newport River'],
    ['C', 'Cabin Bluff'],
    ['Z', 'Zachar Bay'],
    ['A', 'A1A highway bridge'],
  ]) {
    await page.getByRole('slider').getByText(letter, { exact: true }).click();
    await expect(getRows(page).filter({ hasText: firstName }).first()).toBeInViewport();
  }
});

test('a new search starts at the top of the results', async ({ page }) => {
  await page.getByRole('textbox').fill('se');
  await getRows(page).nth(3).hover();
  const hoveredName = await getRows(page).nth(3).getAttribute('aria-label');
  // mouse.wheel returns before the page has scrolled.
  await page.mouse.wheel(0, 3000);
  await expect(page.getByRole('button', { name: hoveredName })).not.toBeInViewport();
  await page.getByRole('textbox').fill('sea');
  await expect(getRows(page).filter({ hasText: '9447130' })).toBeInViewport();
});
