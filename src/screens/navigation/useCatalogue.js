import * as catalogue from '../catalogue.js';

/** A phone has every screen in its one bundle. */
export const useCatalogue = () => catalogue;
export const fetchCatalogueEarly = () => {};
