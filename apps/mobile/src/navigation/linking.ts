import { findFocusedRoute, getPathFromState, type LinkingOptions } from '@react-navigation/native';
import { LINK_PREFIX, type StackRoutes } from '../constants/routes';

const LINKED_ROUTES = ['Word', 'Morpheme', 'SignIn', 'MyWords'];

/** On the web these paths share an origin with the API, so none may match one of its routes. */
export const linking: LinkingOptions<StackRoutes> = {
  prefixes: [LINK_PREFIX],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: '', MyWords: 'my-words' } },
      Word: { path: 'word/:wordId', parse: { wordId: (wordId: string) => wordId.toLowerCase() } },
      Morpheme: 'part/:morphemeId',
      SignIn: 'sign-in',
    },
  },
  // A run in progress has no address of its own, so reloading during one opens Home.
  getPathFromState: (state, options) =>
    LINKED_ROUTES.includes(findFocusedRoute(state)?.name ?? '') ? getPathFromState(state, options) : '/',
};
