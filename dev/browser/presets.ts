import type { Storage } from '@/device/Device';

import { Dimensions } from 'react-native';

/** `?theme=light` starts a new phone in that theme, and `?text=2` doubles its text as a system setting would. */
export async function applyPresets(query: URLSearchParams, storage: Storage): Promise<void> {
  const appearance = query.get('theme');
  if (appearance && !(await storage.getItem('persist:app'))) {
    await storage.setItem(
      'persist:app',
      JSON.stringify({ preferences: JSON.stringify({ appearance, clockOffset: 0 }) }),
    );
  }
  const scale = Number(query.get('text') ?? 1);
  if (scale !== 1) {
    Dimensions.get('window').fontScale = scale;
    new MutationObserver(() => enlargeText(scale)).observe(document.body, {
      childList: true,
      subtree: true,
    });
  }
}

function enlargeText(scale: number): void {
  for (const element of document.querySelectorAll<HTMLElement>('[dir=auto]:not([data-scaled])')) {
    const factor = Math.min(
      scale,
      Number(element.dataset.testid?.replace('max-scale-', '') ?? scale),
    );
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.dataset.scaled = '';
    element.style.fontSize = `calc(${fontSize} * ${factor})`;
    element.style.lineHeight = `calc(${lineHeight} * ${factor})`;
  }
}
