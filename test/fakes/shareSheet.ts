/** A ShareSheet that records in `texts` and `files`. Set `isFailing` to make every call reject. */
export function createFakeShareSheet() {
  async function recordShare(items, item) {
    if (shareSheet.isFailing) throw new Error('Simulated failure to open the share sheet.');
    items.push(item);
  }

  const shareSheet = {
    texts: [],
    files: [],
    isFailing: false,
    shareText: (_title, text) => recordShare(shareSheet.texts, text),
    shareFile: (_title, file) => recordShare(shareSheet.files, file),
  };
  return shareSheet;
}
