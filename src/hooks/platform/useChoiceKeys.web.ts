import { useLayoutEffect, useRef, type KeyboardEvent } from 'react';

import type { Choice } from './useChoiceKeys';

const STEPS: Record<string, number> = { ArrowRight: 1, ArrowDown: 1, ArrowLeft: -1, ArrowUp: -1 };

function radiosWith(radio: Element | null): HTMLElement[] {
  const group = radio?.closest('[role=radiogroup]');
  return [...(group?.querySelectorAll<HTMLElement>('[role=radio]:not([aria-disabled])') ?? [])];
}

function setTabStop(radios: HTMLElement[], stop: HTMLElement | undefined): void {
  for (const radio of radios) radio.tabIndex = radio === stop ? 0 : -1;
}

/**
 * The props that make Space work any control, and a radio group one Tab stop with arrow keys.
 * react-native-web answers Space only on buttons, and knows nothing of groups.
 */
export function useChoiceKeys({ role, choosesOnArrow, onPress }: Choice): object {
  const ref = useRef<HTMLElement>(null);
  useLayoutEffect(() => {
    if (role !== 'radio') return;
    const radios = radiosWith(ref.current);
    const chosen = radios.find((radio) => radio.getAttribute('aria-checked') === 'true');
    const focused = radios.find((radio) => radio === document.activeElement);
    setTabStop(radios, focused ?? chosen ?? radios[0]);
  });

  function onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    const step = role === 'radio' && !event.altKey && !event.metaKey && STEPS[event.key];
    if (event.key !== ' ' && !step) return;
    event.preventDefault();
    if (!step) return onPress();
    const radios = radiosWith(event.currentTarget);
    const next = radios.at((radios.indexOf(event.currentTarget) + step) % radios.length);
    setTabStop(radios, next);
    next?.focus();
    if (choosesOnArrow) next?.click();
  }

  return role === 'button' ? {} : { ref, onKeyDown };
}
