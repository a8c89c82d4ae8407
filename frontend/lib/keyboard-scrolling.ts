/** Props that let a browser's arrow keys scroll an area that may hold no control to focus. */
export const KEYBOARD_SCROLLING =
  process.env.EXPO_OS === 'web' ? ({ tabIndex: 0, dataSet: { scrollArea: true } } as const) : {};
