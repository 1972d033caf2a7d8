import type { LinkingOptions } from '@react-navigation/native';

import { CALLBACK_PATH, LINK_SCHEME } from '../../shared/api/oauth';
import { PARK_PATH } from '../../shared/parkLink';
import { incomingLinks } from './incomingLinks';
import type { StackRoutes } from './routes';

export const linking: LinkingOptions<StackRoutes> = {
  ...incomingLinks,
  prefixes: [`${LINK_SCHEME}://`],
  // The return from sign-in is for the sign-in code, not for a screen.
  filter: (url) => !url.replace(/\?.*/s, '').includes(CALLBACK_PATH),
  config: {
    // Puts the tabs under any linked screen, so that it has somewhere to go back to.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: { Home: '', Categories: 'categories', Progress: 'progress', Settings: 'settings' },
      },
      Park: PARK_PATH,
      Urge: 'urge/:id',
      EditUrge: 'urge/:id/edit',
      BoughtUrge: 'urge/:id/bought',
      History: 'history',
      AddCategory: 'categories/new',
      Category: 'category/:id',
      EditCategory: 'category/:id/edit',
      Purchase: 'category/:id/bought',
      Import: 'import',
      Pro: 'pro',
    },
  },
};
