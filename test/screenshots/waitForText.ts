/** Waits until the visible match of `text` at `index` exists. */
export function waitForText(page, text, index = 0) {
  return page.getByText(text).filter({ visible: true }).nth(index).waitFor();
}
