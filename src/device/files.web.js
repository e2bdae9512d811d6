// Safari reads the address only once the learner has agreed to the download.
const KEPT_FOR = 10 * 60_000;

/** A browser holds a file that was handed over in memory alone. */
export function discardCopies() {}

/** A browser does not tell whether a download was kept. */
export async function saveFile({ name, mimeType, pieces }) {
  const href = URL.createObjectURL(new Blob(pieces, { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEPT_FOR);
  return null;
}

export function pickFile() {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  // Safari tells nothing of an input that is outside the page.
  document.body.append(input);
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  }).finally(() => input.remove());
}
