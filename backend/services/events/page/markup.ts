import escapeHtml from 'escape-html';

/** Text that is HTML already. All else that `markup` is given is escaped. */
export interface Markup {
  readonly source: string;
}

type Part = Markup | string | false | null | undefined;

function sourceOf(part: Part): string {
  return typeof part === 'string' ? escapeHtml(part) : part ? part.source : '';
}

export function markup(strings: TemplateStringsArray, ...parts: Part[]): Markup {
  return { source: strings.map((text, at) => text + sourceOf(parts[at])).join('') };
}

/** Within a script element entities mean nothing, so `<` is escaped the JSON way. */
export function jsonScript(type: string, data: object): Markup {
  const json = JSON.stringify(data).replaceAll('<', '\\u003c');
  return markup`<script type="${type}">${{ source: json }}</script>`;
}
