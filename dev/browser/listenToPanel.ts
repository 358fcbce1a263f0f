/** Text to type into a labelled field, or `wake`, as when a phone is picked up again. */
export type PanelMessage = 'wake' | { field: string; text: string; whenShowing?: string };

/** Lets the dev panel around this frame stand in for a keyboard. It signs nobody in by itself. */
export function listenToPanel(): void {
  const panel = `http://${location.hostname}:${Number(location.port) - 1}`;
  addEventListener('message', ({ data, origin }: MessageEvent<PanelMessage>) => {
    if (origin !== panel) {
      return;
    }
    if (data === 'wake') {
      dispatchEvent(new Event('online'));
      return;
    }
    const input = document.querySelector<HTMLInputElement>(`input[aria-label="${data.field}"]`);
    if (input && document.body.innerText.includes(data.whenShowing ?? '')) {
      // React notices a new value only if it is set past its own tracking of the element.
      Reflect.set(HTMLInputElement.prototype, 'value', data.text, input);
      input.dispatchEvent(new Event('input', { bubbles: true }));
      input.dispatchEvent(new KeyboardEvent('keydown', { bubbles: true, key: 'Enter' }));
    }
  });
}
