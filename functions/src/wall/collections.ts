export { POST_AUTHORS_COLLECTION, POSTS_COLLECTION } from '@/core/wall/post';

/** A subcollection of each post. The document id is the uid. */
export const MARKS_COLLECTION = 'marks';
/** The document id is `${postId}_${uid}`. */
export const REPORTS_COLLECTION = 'reports';
/** The document id is the uid. Only a moderator writes it. */
export const BANS_COLLECTION = 'bans';
