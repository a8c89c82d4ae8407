/** What a resident would trip over on the screen in sight, each as "fault: text". */
export function layoutFaults(page) {
  return page.evaluate(() => {
    const CONTROLS =
      'a[href], input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=switch], [role=checkbox]';
    const SLACK = 1.5;
    const inSight = (element) =>
      element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
      !element.closest('[aria-hidden=true], [inert]');
    const nameOf = (element) => (element.ariaLabel ?? element.textContent).slice(0, 60);
    const ancestors = (element) => (element ? [element, ...ancestors(element.parentElement)] : []);
    const scrolls = (overflow) => overflow === 'auto' || overflow === 'scroll';

    /** The first box that hides part of the text, unless scrolling can bring it in view. */
    function isCutOff(element) {
      const range = document.createRange();
      range.selectNodeContents(element);
      const text = range.getBoundingClientRect();
      let [checksWidth, checksHeight] = [true, true];
      for (const parent of ancestors(element)) {
        const { overflowX, overflowY, textOverflow, webkitLineClamp } = getComputedStyle(parent);
        if (textOverflow === 'ellipsis' || webkitLineClamp !== 'none') return false;
        if (parent.classList.contains('maplibregl-map')) return false;
        checksWidth &&= !scrolls(overflowX);
        checksHeight &&= !scrolls(overflowY);
        const box = parent.getBoundingClientRect();
        const isWider = text.left < box.left - SLACK || text.right > box.right + SLACK;
        const isTaller = text.top < box.top - 4 * SLACK || text.bottom > box.bottom + 4 * SLACK;
        if (checksWidth && isWider && (overflowX !== 'visible' || parent.matches(CONTROLS))) {
          return true;
        }
        if (checksHeight && isTaller && (overflowY !== 'visible' || parent.matches(CONTROLS))) {
          return true;
        }
      }
      return false;
    }

    const texts = [...document.querySelectorAll('[dir=auto]')].filter(
      (element) => inSight(element) && element.textContent.trim(),
    );
    const controls = [...document.querySelectorAll(CONTROLS)].filter(inSight);
    const isUsable = (control) => !control.matches(':disabled, [aria-disabled=true]');
    // Ten game keys or seven days share one row, so on a narrow phone only the height is held.
    const isLow = (control) => control.getBoundingClientRect().height < 44 - SLACK;

    const list = (fault, elements) => elements.map((element) => `${fault}: ${nameOf(element)}`);
    return [
      ...list('Cut off', texts.filter(isCutOff)),
      ...list(
        'Untranslated',
        texts.filter(({ textContent }) => /\[missing |%\{/.test(textContent)),
      ),
      ...list('Too small for a thumb', controls.filter(isLow)),
      ...list(
        'Out of reach of the keyboard',
        controls.filter((control) => isUsable(control) && control.tabIndex < 0),
      ),
    ];
  });
}
