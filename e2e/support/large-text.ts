/**
 * On the web, React Native's `fontScale` is fixed at 1. Call this before the app opens, and layouts
 * that make room for large text will follow `enlargeText` as they follow a phone's setting.
 */
export function unfixFontScale(page) {
  return page.route('**/_expo/**/*.js', async (route) => {
    const script = await (await route.fetch()).text();
    const body = script.replaceAll(/fontScale: ?1\b/g, 'fontScale:window.textScale??1');
    await route.fulfill({ contentType: 'text/javascript', body });
  });
}

/**
 * Doubles the text as a phone's font setting does: sizes and line heights grow, while spacing and
 * icons stay. A browser's own setting would grow all of them, and so hide what gets cut off.
 */
export function enlargeText(page) {
  return page.evaluate(() => {
    const SCALE = 2;
    const scaledRules = new WeakSet();
    const rules = (parent) => [...(parent.cssRules ?? [])].flatMap((one) => [one, ...rules(one)]);

    /** React Native Web drops the props that limit scaling, so they are read from React's tree. */
    function scaleOf(element) {
      const key = Object.keys(element).find((name) => name.startsWith('__reactFiber$'));
      let owner = element[key]?.return;
      for (; owner && typeof owner.type !== 'string'; owner = owner.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = owner.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
      }
      return SCALE;
    }

    function enlarge() {
      for (const rule of [...document.styleSheets].flatMap(rules)) {
        if (!rule.style || scaledRules.has(rule)) continue;
        scaledRules.add(rule);
        for (const name of ['font-size', 'line-height']) {
          const size = rule.style.getPropertyValue(name);
          if (!/\d(px|rem)$/.test(size)) continue;
          rule.style.setProperty(name, `calc(${size} * var(--text-scale, ${SCALE}))`);
        }
      }
      for (const text of document.querySelectorAll('[dir=auto]')) {
        text.style.setProperty('--text-scale', scaleOf(text));
      }
    }

    window.textScale = SCALE;
    window.visualViewport.dispatchEvent(new Event('resize'));
    enlarge();
    new MutationObserver(enlarge).observe(document.body, { childList: true, subtree: true });
  });
}
