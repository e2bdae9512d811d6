import { useEffect, useState } from 'react';

let fetched = null;

async function fetchCatalogue() {
  const catalogue = await import('../catalogue.js');
  if (!fetched) catalogue.warmUp();
  return (fetched = catalogue);
}

/** The catalogue of screens, or null while the browser fetches it. */
export function useCatalogue() {
  const [catalogue, setCatalogue] = useState(fetched);
  const [error, setError] = useState(null);
  useEffect(() => {
    fetchCatalogue().then(setCatalogue, setError);
  }, []);
  if (error) throw new Error('It could not be downloaded. Check your connection.');
  return catalogue;
}

/** The first touch, key or move of a mouse starts the download. If it fails, the screen that needs it asks again. */
export function fetchCatalogueEarly() {
  for (const event of ['pointermove', 'pointerdown', 'keydown']) {
    addEventListener(event, () => fetchCatalogue().catch(() => {}), { once: true, capture: true });
  }
}
