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

    /** Word by word, since the space that ends a line may hang over the edge. */
    function wordBoxes(element) {
      const nodes = [...element.childNodes].filter((node) => node instanceof Text);
      return nodes.flatMap((node) =>
        [...node.data.matchAll(/\S+/g)].map(({ 0: word, index }) => {
          const range = document.createRange();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          return range.getBoundingClientRect();
        }),
      );
    }

    /** Whether a box around it hides part of the text, and scrolling cannot bring that in view. */
    function isHidden(text, element) {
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

    const isCutOff = (element) => wordBoxes(element).some((word) => isHidden(word, element));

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
