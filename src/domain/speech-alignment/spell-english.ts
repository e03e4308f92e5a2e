const BELOW_TWENTY = (
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen ' +
  'fifteen sixteen seventeen eighteen nineteen'
).split(' ');
const TENS = 'zero ten twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const SCALES = [
  { size: 1e9, name: 'billion' },
  { size: 1e6, name: 'million' },
  { size: 1e3, name: 'thousand' },
  { size: 1e2, name: 'hundred' },
];
const SIGN_NAMES: Record<string, string> = {
  $: 'dollars',
  '€': 'euros',
  '£': 'pounds',
  '%': 'percent',
  '&': 'and',
  '+': 'plus',
  '@': 'at',
  '/': 'slash',
  '°': 'degrees',
  '.': 'dot',
};

/** Captures the currency sign, the integer part and the fraction. */
const NUMBER = /([$€£]?)(\d+(?:,\d{3})*)(?:\.(\d+))?/g;
/** A period is spoken in `example.com`, and not in `p.m.` */
const SPOKEN_SIGN = /[%&+@/°]|\b\.(?=[a-z]{2})/g;
/** A year that is read as two pairs of digits, which excludes 2000 to 2009. */
const PAIRED_YEAR = /^(1\d|20)[1-9]\d$/;
/** A leading zero, or more digits than `SCALES` covers, marks a code. */
const DIGIT_CODE = /^0|\d{13}/;

function spellCardinal(value: number): string {
  if (value < 20) return BELOW_TWENTY[value] ?? '';
  const scale = SCALES.find(({ size }) => value >= size);
  const leadingWords = scale
    ? `${spellCardinal(Math.floor(value / scale.size))} ${scale.name}`
    : (TENS[Math.floor(value / 10)] ?? '');
  const remainder = value % (scale?.size ?? 10);
  return remainder === 0 ? leadingWords : `${leadingWords} ${spellCardinal(remainder)}`;
}

function spellDigits(digits: string): string {
  return Array.from(digits, (digit) => BELOW_TWENTY[Number(digit)]).join(' ');
}

function spellInteger(integer: string): string {
  const digits = integer.replaceAll(',', '');
  if (DIGIT_CODE.test(digits)) return spellDigits(digits);
  const value = Number(digits);
  if (!PAIRED_YEAR.test(integer)) return spellCardinal(value);
  return `${spellCardinal(Math.floor(value / 100))} ${spellCardinal(value % 100)}`;
}

function spellNumber(currency: string, integer: string, fraction: string | undefined): string {
  const words = [spellInteger(integer)];
  if (currency) words.push(SIGN_NAMES[currency] ?? '');
  if (fraction) words.push(currency ? spellInteger(fraction) : `point ${spellDigits(fraction)}`);
  return words.join(' ');
}

/** Replaces the numbers, prices and signs in `text` with the English words that are said for them. */
export function spellEnglish(text: string): string {
  return text
    .replace(NUMBER, (_match, currency: string, integer: string, fraction?: string) =>
      spellNumber(currency, integer, fraction),
    )
    .replace(SPOKEN_SIGN, (sign) => ` ${SIGN_NAMES[sign]} `);
}
