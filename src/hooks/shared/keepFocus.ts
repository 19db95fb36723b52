/** A phone moves its own focus when the focused view goes. */
export function keepFocus(): void {}
