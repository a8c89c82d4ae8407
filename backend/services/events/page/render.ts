import type { Language } from '@buurtbaken/schemas/users';
import { isCalledOff } from '../access.ts';
import type { EventRow } from '../access.ts';
import type { Times } from '../recurrence.ts';
import { illustration } from './illustration.ts';
import { layout } from './layout.ts';
import { jsonScript, markup } from './markup.ts';
import type { Markup } from './markup.ts';
import { structuredData } from './structured-data.ts';
import type { PageFacts } from './structured-data.ts';
import { formatPeriod, WORDING } from './wording.ts';

interface Page extends PageFacts {
  language: Language;
  appUrl: string;
  isUpcoming: boolean;
  /** The soonest date of the series, since a link is passed on long after its own date. */
  next: (Times & { url: string }) | undefined;
}

function fact(label: string, value: string): Markup {
  return markup`<div><dt>${label}</dt><dd>${value}</dd></div>`;
}

/** Names nobody: neither the organiser nor those who are going. */
export function renderEventPage(event: EventRow, page: Page): string {
  const { language, url, imageUrl, municipality, next } = page;
  const words = WORDING[language];
  const when = formatPeriod(words, event);
  const where = event.place.includes(municipality)
    ? event.place
    : `${event.place}, ${municipality}`;
  const calledOff = words[event.state === 'skipped' ? 'skipped' : 'cancelled'];
  const notice = !page.isUpcoming && (isCalledOff(event) ? calledOff : words.past);
  const summary = [notice, when, where].filter(Boolean).join(' · ');

  const head = markup`<meta name="description" content="${summary}">
<link rel="canonical" href="${url}">
<meta property="og:type" content="website">
<meta property="og:site_name" content="Buurtbaken">
<meta property="og:title" content="${event.title}">
<meta property="og:description" content="${summary}">
<meta property="og:url" content="${url}">
${imageUrl && markup`<meta property="og:image" content="${imageUrl}">`}
<meta name="twitter:card" content="${imageUrl ? 'summary_large_image' : 'summary'}">
${jsonScript('application/ld+json', structuredData(event, page))}`;

  const main = markup`${imageUrl ? markup`<img src="${imageUrl}" alt="">` : illustration(event.category)}
<article>
<h1>${event.title}</h1>
${notice && markup`<p class="notice">${notice}</p>`}
${notice && next && markup`<a class="button" href="${next.url}">${words.next}: ${formatPeriod(words, next)}</a>`}
<dl>
${fact(words.when, when)}
${event.repeatEvery && fact(words.repeats, words[event.repeatEvery])}
${fact(words.where, where)}
${fact(words.entry, event.price ?? words.free)}
</dl>
${event.description && markup`<p>${event.description}</p>`}
<a class="button main" href="${page.appUrl}">${words.open}</a>
${page.isUpcoming && markup`<a class="button" href="${url}/event.ics">${words.addToCalendar}</a>`}
</article>`;

  return layout(language, event.title, head, main);
}

export function renderMissingPage(language: Language, appUrl: string): string {
  const words = WORDING[language];
  const main = markup`<article>
<h1>${words.missing}</h1>
<p>${words.missingHint}</p>
<a class="button main" href="${appUrl}">${words.open}</a>
</article>`;
  return layout(language, words.missing, markup`<meta name="robots" content="noindex">`, main);
}
