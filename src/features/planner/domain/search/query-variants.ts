/** A leading JR, or a trailing 駅 or "station" that may be partly typed. */
const AFFIX_PATTERN = /^jr|(駅|え[きk]?|e(ki?)?|s(t(n|a[tion]*)?)?)$/g;

/** Each unfinished spelling with its replacements, where `$&` is the match. */
const COMPLETION_RULES: readonly (readonly [RegExp, readonly string[]])[] = [
  // A kana keyboard types the plain kana first, and then voices or shrinks it.
  [/[か-ほ]$/, ['$&\u3099', '$&\u309a']],
  [/[きぎしじちにひびぴみり]$/, ['$&ゃ', '$&ゅ', '$&ょ']],
  [/(.)つ$/, ['$1っ']],
  [/(.)や$/, ['$1ゃ']],
  [/(.)ゆ$/, ['$1ゅ']],
  [/(.)よ$/, ['$1ょ']],
  // These romaji letters depend on the next one.
  [/(sh|ch?|j)$/, ['$&i']],
  [/[aiueo]m$/, ['$&b', '$&m']],
  [/oh$/, ['o']],
  // "Ohimachi" has a long o, but "Ueno-hirokoji" does not.
  [/^ohi/, ['oi']],
];

/** Lists `query` and what its unfinished last syllable can become. */
export function listCompletions(query: string): string[] {
  const completions = COMPLETION_RULES.flatMap(([pattern, replacements]) =>
    replacements.map((replacement) => query.replace(pattern, replacement))
  );
  return [...new Set([query, ...completions])];
}

export function removeAffixes(query: string): string {
  return query.replace(AFFIX_PATTERN, '');
}
