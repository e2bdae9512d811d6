/** Browsers do not tell. */
export const isScreenReaderOn = async () => false;

/** Through the page's polite live region, in public/index.html. */
export function announce(message) {
  const line = document.createElement('p');
  line.textContent = message;
  document.getElementById('announcer').replaceChildren(line);
}
