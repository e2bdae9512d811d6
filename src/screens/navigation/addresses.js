import { getPathFromState, getStateFromPath } from '@react-navigation/native';
import { ROUTES, TABS } from '../routes.js';

// A place is a tab or a route with its parameters: `{ name, params }`. Its address is `/verb/ír`.

const PLACES = { ...TABS, ...ROUTES };
const PATHS = {
  screens: Object.fromEntries(Object.entries(PLACES).map(([name, { path }]) => [name, path])),
};

// Home is where nearly every visit starts, and need not wait for all the paths to be compiled.
const HOME = { name: 'Reference', address: '/' };

export function addressOf({ name, params = {} }) {
  if (name === HOME.name) return HOME.address;
  const ids = Object.entries(params).filter(([, value]) => typeof value === 'string');
  const routes = [{ name, params: Object.fromEntries(ids) }];
  return getPathFromState({ routes }, PATHS).split('?')[0];
}

function routeAt(address) {
  if (address === HOME.address) return HOME;
  try {
    return getStateFromPath(address, PATHS)?.routes[0];
  } catch {
    // A link that is cut short can end in half of a percent escape.
    return undefined;
  }
}

/** Where a link leads. What follows a `?` is dropped, so only the path's ids reach a screen. */
export function placeAt(address) {
  const { name, params = {} } = routeAt(address.split('?')[0]) ?? { name: 'NotFound' };
  const ids = Object.entries(params)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => [key, value.normalize()]);
  return { name: PLACES[name].linkOpens ?? name, params: Object.fromEntries(ids) };
}
