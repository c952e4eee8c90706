import { STRATEGY_KIND_LABELS } from '@transom/domain/profile/strategies';
import { dotted } from '@transom/domain/text';
import { columns, panel, sized, stack } from '../page/blocks.js';
import { TONE, TYPE } from '../page/look.js';
import { list } from '../page/parts.js';
import { text } from '../page/text.js';

const ACCENT = { ...TYPE.strong, color: TONE.highlight.text };

export const marked = (mark, words) =>
  columns([sized(11, text(mark, ACCENT)), text(words, TYPE.body)], { shares: ['own', 1], gap: 0 });

const fact = (label, words) => words && stack([text(label, ACCENT), text(words, TYPE.body)]);

export function strategyPanel(strategy) {
  const { kind, topic, title, why, steps, lookFor, minutes, frequency, source } = strategy;
  const numbered = steps.map((step, index) => marked(index + 1, step));
  const parts = [
    stack([text(dotted(STRATEGY_KIND_LABELS[kind], topic), TYPE.label), text(title, TYPE.title)]),
    why && text(why, TYPE.small),
    steps.length > 0 && list(numbered, 2),
    fact('What to look for', lookFor),
    text(dotted(minutes && `${minutes} min`, frequency, source), TYPE.small),
  ];
  return panel(stack(parts, 3), { fill: TONE.highlight.tint });
}
