type Rule = readonly [pattern: RegExp, replacement: string];

// prettier-ignore
const GREEK_LETTERS: Record<string, string> = {
  α: 'a', β: 'v', γ: 'g', δ: 'd', ε: 'e', ζ: 'z', η: 'i', θ: 'th', ι: 'i', κ: 'k', λ: 'l', μ: 'm',
  ν: 'n', ξ: 'x', ο: 'o', π: 'p', ρ: 'r', σ: 's', ς: 's', τ: 't', υ: 'y', φ: 'f', χ: 'ch',
  ψ: 'ps', ω: 'o',
};

const GREEK_DIGRAPH_RULES: Rule[] = [
  [/ου/g, 'ou'],
  [/([αε])υ(?=[θκξπστφχψ]|$)/g, '$1f'],
  [/([αε])υ/g, '$1v'],
  [/γγ/g, 'ng'],
  [/(?<!\p{L})μπ/gu, 'b'],
];

/** Applied in order. Each rule merges spellings that Greeks use for one sound. */
const PHONETIC_RULES: Rule[] = [
  [/[089]/g, 'th'],
  [/th(?=[aeiouwyh])/g, 'q'], // θ; elsewhere h stands for η, as in Sparth and Komothnh
  [/ph(?=[aeiouwy])/g, 'f'],
  [/ch|kh(?=[aeiouwyh])|ks|3/g, 'x'],
  [/([dgr])h(?=[aeiouy])/g, '$1'],
  [/h(?=[aeiouwy])|^h(?=ri|ry|l[ow])|(?<=[aeiou])h(?=[lnrt])/g, 'x'],
  [/[hj]/g, 'i'],
  [/w/g, 'o'],
  [/c/g, 'k'],
  [/o[uy]/g, 'U'],
  [/([ae])[uyf]/g, '$1v'],
  [/[uy]/g, 'i'],
  [/U/g, 'u'],
  [/ai/g, 'e'],
  [/[eo]i/g, 'i'],
  [/m[pb]|b/g, 'v'],
  [/n[td]/g, 'd'],
  [/(?<=.)(n?g[kg]|ng)/g, 'g'],
  [/(.)\1+/g, '$1'],
];

/** Endings of a nominative key, and the genitive, accusative and katharevousa endings it takes. */
const INFLECTIONS: Record<string, string[]> = {
  a: ['as', 'is', 'on', 'os', 'eon'],
  as: ['a', 'os', 'ados'],
  e: ['on', 'es'],
  es: ['on', 'e'],
  i: ['is', 'iu', 'ion', 'io', 'eos', 'eon', 'on', 'us'],
  ies: ['eon'],
  ias: ['eos'],
  ma: ['matos'],
  is: ['i', 'eos'],
  o: ['u', 'on', 'eon'],
  on: ['u', 'o'],
  os: ['u', 'o', 'us', 'ion'],
};

function applyRules(text: string, rules: Rule[]): string {
  return rules.reduce((result, [pattern, value]) => result.replace(pattern, value), text);
}

export function removeAccents(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '');
}

/** Lower-case Latin spelling, close to ELOT 743. Latin input only loses its case and accents. */
export function transliterate(text: string): string {
  const plainText = applyRules(removeAccents(text).toLowerCase(), GREEK_DIGRAPH_RULES);
  return plainText.replace(/[α-ω]/g, (letter) => GREEK_LETTERS[letter] ?? letter);
}

/** One key for every spelling of a word: Χαλάνδρι, Xalandri and Halandri all give `xaladri`. */
export function getPhoneticKey(word: string): string {
  return applyRules(transliterate(word), PHONETIC_RULES);
}

export function getPhoneticKeys(name: string): string[] {
  return (name.match(/[\p{L}\p{M}]+/gu) ?? []).map(getPhoneticKey);
}

export function getNameKey(name: string): string {
  return getPhoneticKeys(name).join(' ');
}

export function getInflectedKeys(key: string): string[] {
  return Object.entries(INFLECTIONS)
    .filter(([ending]) => key.endsWith(ending))
    .flatMap(([ending, forms]) => forms.map((form) => key.slice(0, -ending.length) + form));
}
