const LABEL = '[a-z0-9][a-z0-9-]{0,40}';
const SPELLED_DOT = String.raw`(?: dot | ?[([{] ?(?:dot|\.) ?[)\]}] ?| \. ?|\. (?=com\b))`;
const DOT = String.raw`(?:${SPELLED_DOT}|\.)`;
const AT = String.raw`(?: ?@ ?| at | ?[([{] ?at ?[)\]}] ?)`;
const LOCAL_PART = String.raw`\b\w[\w+%-]{0,40}(?:(?:${DOT}| underscore | dash )[\w+-]{1,40}){0,4}(?: \d{1,4})?`;
const MAIL_PROVIDERS = 'g ?mail|googlemail|hotmail|yahoo|ymail|outlook|icloud|proton ?mail|aol|gmx';
const URL_TAIL = String.raw`\S{0,300}[\w/]`;

// A missing space after a full stop ("help.Me") looks like a domain, so the top-level domains
// that are also English words count only with a path, or when the dot is spelled out.
const TOP_LEVEL_DOMAINS =
  'com|org|net|edu|gov|info|biz|io|co|uk|ca|au|nz|za|ng|ke|ph|ie|de|fr|es|nl|pl|ru|br|cn|eu|dk|se|fi|ch|cz|ly|gg|tv|fm|cc|xyz|app|dev|ai';
const WORD_DOMAINS = 'church|online|site|shop|store|blog|link|club|page';

export const EMAIL_PATTERNS = [
  /\b\w[\w.+%-]{0,63}@[a-z0-9][\w-]{0,60}(?:\.[a-z0-9-]{2,30}){1,4}/gi,
  new RegExp(String.raw`${LOCAL_PART}${AT}(?:${LABEL}${DOT}){1,3}(?:${TOP_LEVEL_DOMAINS})\b`, 'gi'),
  new RegExp(String.raw`${LOCAL_PART}${AT}${LABEL}(?: dot [a-z]{2,6}\b){1,2}`, 'gi'),
  new RegExp(
    String.raw`(?!(?:job|work|look|star)(?:s|ed|ing)? )${LOCAL_PART}${AT}(?:${MAIL_PROVIDERS})\b(?: com\b)?`,
    'gi'
  ),
];

export const LINK_PATTERNS = [
  new RegExp(String.raw`\b(?:h[tx]{2}ps?://|www\.(?=\w))${URL_TAIL}`, 'gi'),
  new RegExp(
    String.raw`\b(?!(?:the|a) dot )(?:${LABEL}${DOT}){1,4}(?:${TOP_LEVEL_DOMAINS})(?![\w'-])(?:/${URL_TAIL}|(?: slash [\w-]{1,40}){1,4})?`,
    'gi'
  ),
  new RegExp(
    String.raw`\b[a-z][a-z0-9-]{0,40}\.(?!(?:he|and|his|him|her)/)[a-z]{2,6}/${URL_TAIL}`,
    'gi'
  ),
  new RegExp(String.raw`\b[a-zA-Z0-9-]{8,40}\.(?:${WORD_DOMAINS}|me|us)\b`, 'g'),
  new RegExp(String.raw`\b${LABEL} dot (?:${WORD_DOMAINS}|me|us)\b`, 'gi'),
];

const PLATFORMS =
  'instagram|insta|ig|snapchat|snap|tiktok|twitter|facebook|fb|telegram|discord|kik|skype|wechat|whatsapp|reddit|youtube|twitch|venmo|cash ?app|paypal|zelle|onlyfans';
const HANDLE = String.raw`[a-z][\w.-]{1,30}\w`;
/** A token that cannot be a word: it has a digit, an underscore or an inner dot. */
const MARKED_HANDLE = String.raw`[a-z]{2,30}(?:[\d_]|\.\w)(?:[\w.]{0,30}\w)?`;
/** A long token that ends its clause and has no adjective ending, unlike "is addictive". */
const FINAL_HANDLE = String.raw`[a-z]{7,30}(?<!ing|ed|ive|ful|less|ous|ble|thy|where|times|day|more|night)(?=$|[.,!?\n]| (?:if|for|please|and)\b)`;

export const HANDLE_PATTERNS = [
  /(?<![\w@#$%*!])@(?!(?:home|work|church|school|night|god|jesus)\b)[a-z_][\w.]{0,30}\w/gi,
  /(?<![\w$])\$[a-z]{4}\w{1,20}/gi,
  /\bu\/[\w-]{3,30}/gi,
  /\b[a-z]\w{2,30}#\d{4}\b/gi,
  /\b[a-z][a-z0-9.]{0,30}_\w{0,30}[a-z0-9]\b/gi,
  new RegExp(
    String.raw`\b(?:${PLATFORMS})(?: me)?(?: is| at| as| under|:|,| -)? ${MARKED_HANDLE}`,
    'gi'
  ),
  new RegExp(
    String.raw`\b(?:${PLATFORMS})(?: me)?(?: is | at | as | under |: ?| - | @ )${FINAL_HANDLE}`,
    'gi'
  ),
  new RegExp(
    String.raw`\b(?:(?:${PLATFORMS}) (?:handle|name|id|username|tag)|user ?name|gamertag|my handle)(?: is |: ?)(?!(?:not|the|still)\b)${HANDLE}`,
    'gi'
  ),
  new RegExp(String.raw`\b${MARKED_HANDLE} on (?:${PLATFORMS})\b`, 'gi'),
];
