export function onOtherTabWrite(listener: () => void): void {
  window.addEventListener('storage', listener);
}
