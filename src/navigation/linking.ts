import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';

import type { RootStackParamList, RouteName } from './routes';

const ADDRESSED: RouteName[] = [
  'Chart',
  'Factorization',
  'PickPrimes',
  'PickComposites',
  'LcmLesson',
  'GcfLesson',
  'Guided',
  'Progress',
  'GrownUps',
];

/**
 * Gives each screen an address, which makes the browser's Back and reload work. The screen is in
 * the query, not the path, so that any static file server can answer. Phones take no links.
 */
export const linking: LinkingOptions<RootStackParamList> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState: ({ routes }) => {
    const { name, params } = routes[routes.length - 1];
    return name === 'Home' ? '/' : `/?${new URLSearchParams({ screen: name, ...params })}`;
  },
  getStateFromPath: (path) => {
    const query = new URLSearchParams(path.split('?')[1]);
    const name = ADDRESSED.find((known) => known === query.get('screen'));
    if (!name) return { routes: [{ name: 'Home' }] };
    if (name !== 'Factorization') return { routes: [{ name: 'Home' }, { name }] };
    const params = { n: query.get('n') ?? '' };
    return { routes: [{ name: 'Home' }, { name: 'Chart' }, { name, params }] };
  },
};
