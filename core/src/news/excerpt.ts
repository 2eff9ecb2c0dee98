const MOST_WORDS = 30;
const LINK = /!?\[([^[\]]*)\]\([^()]*\)/g;
const MARKS = /^ *(#+|>|[-+]) |[*`]|\b_+|_+\b/gm;

/** The opening words of a Markdown body, for its line in a list. */
export function excerptOf(body: string): string {
  const words = body.replace(LINK, '$1').replace(MARKS, '').trim().split(/\s+/);
  const opening = words.slice(0, MOST_WORDS).join(' ');
  return words.length > MOST_WORDS ? `${opening}…` : opening;
}
