import { ignoreClosedScreens } from '@lapwing/app/src/navigation/stack.jsx';

const OPEN_SECTION = 'OPEN_SECTION';
const SECTION_KEY_PREFIX = 'section-';

/** The action that shows the route `name` as a section of the sidebar. */
export const openSection = (name, params) => ({ type: OPEN_SECTION, payload: { name, params } });

export const isSectionRoute = route => route.key.startsWith(SECTION_KEY_PREFIX);

export const getSectionName = ({ routes }) => (routes.find(isSectionRoute) ?? routes[0]).name;

// The table stays at the bottom of the stack, so it keeps its position and selection.
function buildSectionState(state, { name, params }) {
  const [homeRoute] = state.routes;
  const currentRoute = [homeRoute, state.routes.find(isSectionRoute)].find(
    route => route?.name === name,
  );
  const route = { key: SECTION_KEY_PREFIX + crypto.randomUUID(), ...currentRoute, name, params };
  const routes = currentRoute === homeRoute ? [route] : [homeRoute, route];
  return { ...state, routes, index: routes.length - 1 };
}

/** Extends a stack router with sections. Navigating to one of `tabNames` opens it as a section. */
export const createSectionRouter = tabNames => stackRouter => ({
  getStateForAction(state, action, options) {
    const isTabNavigation = action.type === 'NAVIGATE' && tabNames.includes(action.payload.name);
    return action.type === OPEN_SECTION || isTabNavigation
      ? buildSectionState(state, action.payload)
      : ignoreClosedScreens(stackRouter).getStateForAction(state, action, options);
  },
});
