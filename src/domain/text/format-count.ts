// Hermes has no Intl.PluralRules.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';

const pluralRules = new Intl.PluralRules('en');
const numberFormat = new Intl.NumberFormat('en');

/** Formats a count with its noun, such as `1 take` or `1,200 words`. */
export function formatCount(count: number, singular: string, plural: string): string {
  const noun = pluralRules.select(count) === 'one' ? singular : plural;
  return `${numberFormat.format(count)} ${noun}`;
}
