import type { Page } from '@playwright/test';

/** Types over the value of the page's only text field, which selects itself shortly after focus. */
export async function replaceSelectedValue(page: Page, text: string) {
  await page.getByRole('textbox').click();
  await page.waitForFunction(() => {
    const { selectionStart, selectionEnd, value } = document.activeElement;
    return selectionEnd - selectionStart === value.length;
  });
  await page.keyboard.type(text);
}
