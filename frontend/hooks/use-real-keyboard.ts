/** Passes on letters, `Enter` and `Backspace` from a real keyboard. Only browsers report them. */
export function useRealKeyboard(_onKey: (key: string) => void, _isActive: boolean): void {}
