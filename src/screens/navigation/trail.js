import { ROUTES, TABS } from '../routes.js';

// A trail is the places that Back goes through: Home's first tab, the open tab if it is another,
// and then the stack. The last is on screen.

const [FIRST_TAB] = Object.keys(TABS);
const isTab = ({ name }) => name in TABS;
const tabsUpTo = (tab) => [...new Set([FIRST_TAB, tab])].map((name) => ({ name }));

export const HOME = tabsUpTo(FIRST_TAB);

/** A browser may hold a trail from another release. */
export const isKnown = (trail) => trail.every((place) => isTab(place) || place.name in ROUTES);

/** A link opens over what is there. One to a tab goes back to Home. */
export const trailOnTo = (place, trail) =>
  isTab(place) ? tabsUpTo(place.name) : [...trail, place];

const openTabOf = ({ state, params }) =>
  state?.routes[state.index].name ?? params?.screen ?? FIRST_TAB;

export function trailOf({ routes: [home, ...stack] }) {
  return [...tabsUpTo(openTabOf(home)), ...stack.map(({ name, params }) => ({ name, params }))];
}

const isSame = (a, b) => JSON.stringify([a.name, a.params]) === JSON.stringify([b.name, b.params]);

/** The navigation state that shows a trail. The screens that it shares with `current` stay mounted. */
export function stateOf(trail, current = { routes: [{ name: 'Home' }] }) {
  const [home, ...open] = current.routes;
  const tab = trail.findLast(isTab).name;
  const stack = trail.filter((place) => !isTab(place));
  const routes = [
    tab === openTabOf(home) ? home : { ...home, params: { screen: tab } },
    ...stack.map((place, at) => (open[at] && isSame(open[at], place) ? open[at] : place)),
  ];
  return { index: routes.length - 1, routes };
}
