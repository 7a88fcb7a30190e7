import { DAY_MS } from '../time/utcDay';

export const MAX_ACTIVE_POSTS = 3;
export const MAX_DAILY_POSTS = 3;
export const MAX_DAILY_REJECTIONS = 10;
export const MAX_DAILY_REPORTS = 20;
export const REPORTS_TO_HIDE = 3;

export const POST_LIFETIME_DAYS = 30;
export const POST_LIFETIME_MS = POST_LIFETIME_DAYS * DAY_MS;

/** Must not exceed the page limit in firebase/firestore.rules. */
export const WALL_PAGE_SIZE = 20;
