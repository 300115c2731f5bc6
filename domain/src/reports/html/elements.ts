import { escape } from 'es-toolkit';
import { STATE_LABELS, type DiagnosisState } from '../../diagnostics/index.ts';
import type { Fact } from '../types.ts';

/** Each state has its own outline, so that it is recognizable in greyscale. */
const STATE_SHAPES: Record<DiagnosisState, string> = {
  ok: '<circle cx="12" cy="12" r="10"/><path d="M7.5 12.5l3 3 6-7"/>',
  watch: '<path d="M1.5 12Q12-2 22.5 12Q12 26 1.5 12Z"/><circle cx="12" cy="12" r="2.5"/>',
  warning: '<path d="M12 2.5L22.5 21H1.5Z M12 9.5v5 M12 17.7v.1"/>',
  insufficient_data: '<circle cx="12" cy="12" r="10" stroke-dasharray="3.2 4.65"/>',
};

/** Returns an element with escaped text, or an empty string when there is no text. */
export function renderText(tagName: string, text: string | undefined, className?: string): string {
  if (!text) return '';
  const classAttribute = className === undefined ? '' : ` class="${className}"`;
  return `<${tagName}${classAttribute}>${escape(text)}</${tagName}>`;
}

/** Returns undefined for any URI that does not embed an image. */
export function renderImage(dataUri: string | undefined): string | undefined {
  return dataUri?.startsWith('data:image/') ? `<img alt="" src="${escape(dataUri)}">` : undefined;
}

export function renderStateIcon(state: DiagnosisState): string {
  return `<svg class="icon" viewBox="0 0 24 24">${STATE_SHAPES[state]}</svg>`;
}

export function renderBadge(state: DiagnosisState): string {
  return `<span class="badge ${state}">${renderStateIcon(state)}${STATE_LABELS[state]}</span>`;
}

export function renderFacts(facts: Fact[]): string {
  if (facts.length === 0) return '';
  const items = facts.map(
    ({ label, value, detail }) =>
      `<div>${renderText('dt', label)}${renderText('dd', value, 'value')}${renderText('dd', detail, 'note')}</div>`,
  );
  return `<dl>${items.join('')}</dl>`;
}
