export const MAX_QUERY_LENGTH = 300;

/** The ranking holds one bit for each query word in a 32-bit integer. */
export const MAX_QUERY_WORDS = 30;
