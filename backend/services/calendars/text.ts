import { characterCount, UNSAFE } from '@buurtbaken/schemas/text';
import { Parser } from 'htmlparser2';

/** Only tags that calendar editors write, so that "<12 jaar>" or "<info@example.nl>" stays text. */
const HOLDS_HTML = /<\/?(a|b|br|div|em|h\d|i|li|p|span|strong|u|ul)(\s[^<>]*)?\/?>|&#?\w{2,8};/i;
const ENDS_LINE = /^(br|div|h\d|li|p|tr)$/;
const IS_CODE = /^(script|style)$/;
const ALL_UNSAFE = new RegExp(UNSAFE, 'gu');
/** How much is looked at, per character that is kept. It leaves room for markup. */
const RAW_PER_CHARACTER = 16;

const graphemes = new Intl.Segmenter();

function withoutHtml(source: string): string {
  let text = '';
  let inCode = false;
  new Parser({
    onopentagname: (name) => void (inCode = IS_CODE.test(name)),
    ontext: (part) => void (text += inCode ? '' : part),
    onclosetag(name) {
      inCode = false;
      if (ENDS_LINE.test(name)) text += '\n';
    },
  }).end(source);
  return text;
}

function shortened(text: string, max: number): string {
  if (characterCount(text) <= max) return text;
  const kept = Iterator.from(graphemes.segment(text)).take(max - 1);
  return `${[...kept]
    .map(({ segment }) => segment)
    .join('')
    .trimEnd()}…`;
}

/** A property comes as text, as text with parameters, or as a list when it is given twice. */
export function valueOf(property: unknown): string {
  const first: unknown = [property].flat()[0];
  const value = first && typeof first === 'object' && 'val' in first ? first.val : first;
  return typeof value === 'string' ? value.trim() : '';
}

export function plainParagraph(property: unknown, max: number): string {
  const source = valueOf(property).slice(0, max * RAW_PER_CHARACTER);
  const text = (HOLDS_HTML.test(source) ? withoutHtml(source) : source)
    .replace(/[^\S\n]+/g, ' ')
    .replace(ALL_UNSAFE, '')
    .replace(/ ?\n ?/g, '\n')
    .replace(/\n{3,}/g, '\n\n');
  return shortened(text.trim().normalize('NFC'), max);
}

export function plainLine(property: unknown, max: number): string {
  return plainParagraph(property, max).replace(/\n+/g, ' ');
}
