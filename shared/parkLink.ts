import { LINK_SCHEME } from './api/oauth';

export const PARK_PATH = 'park';
export const PARK_LINK = `${LINK_SCHEME}://${PARK_PATH}`;
