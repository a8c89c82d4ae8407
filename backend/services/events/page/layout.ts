import type { Language } from '@buurtbaken/schemas/users';
import { markup } from './markup.ts';
import type { Markup } from './markup.ts';

const STYLE = markup`
  :root { color-scheme: light dark; --page: #f1f5f9; --card: #fff; --line: #e2e8f0; --text: #0f172a;
    --body: #475569; --primary: #2563eb; --on-primary: #fff; --tint: #eff6ff;
    --danger: #b91c1c; --danger-tint: #fef2f2 }
  @media (prefers-color-scheme: dark) {
    :root { --page: #0b1220; --card: #162032; --line: #2b3950; --text: #f1f5f9; --body: #cbd5e1;
      --primary: #7cb1ff; --on-primary: #0b1220; --tint: #1b2d4f;
      --danger: #fca5a5; --danger-tint: #421a1e }
  }
  * { box-sizing: border-box; margin: 0 }
  body { max-width: 36rem; margin: auto; padding: 1rem; background: var(--page); color: var(--body);
    font: 1rem/1.5 system-ui, sans-serif; overflow-wrap: anywhere }
  header { padding: .25rem .25rem 1rem; color: var(--primary); font-size: 1.125rem; font-weight: 800 }
  main { overflow: hidden; border: 1px solid var(--line); border-radius: 1rem; background: var(--card) }
  img { display: block; width: 100%; aspect-ratio: 1200 / 630 }
  svg { display: block; background: #eff6ff; color: #2563eb; stroke-linecap: round; stroke-linejoin: round }
  article { display: grid; gap: 1rem; padding: 1.25rem }
  h1 { color: var(--text); font-size: clamp(1.25rem, 6vw, 1.75rem); font-weight: 800;
    line-height: 1.2; hyphens: auto }
  dl { display: grid; gap: .75rem; padding: 1rem; border-radius: .75rem; background: var(--tint) }
  dt { font-size: .8125rem; font-weight: 600 }
  dd { color: var(--text); font-weight: 600 }
  dd::first-letter { text-transform: uppercase }
  p { white-space: pre-line }
  .notice { padding: .75rem 1rem; border-radius: .75rem; background: var(--danger-tint);
    color: var(--danger); font-weight: 700 }
  .button { padding: .75rem 1rem; border: 1px solid var(--line); border-radius: .75rem;
    color: var(--primary); font-weight: 700; text-align: center; text-decoration: none }
  .main { border-color: var(--primary); background: var(--primary); color: var(--on-primary) }
  .button:active { opacity: .8 }`;

export function layout(language: Language, title: string, head: Markup, main: Markup): string {
  return markup`<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Buurtbaken</title>
<link rel="icon" href="data:,">
${head}
<style>${STYLE}</style>
</head>
<body>
<header>Buurtbaken</header>
<main>${main}</main>
</body>
</html>
`.source;
}
