import { PROGRAM_MODELS } from '@transom/domain/classrooms';
import { Chips } from './Chips';

export const PROGRAM_CHOICES = [null, ...PROGRAM_MODELS];

const OPTIONS = PROGRAM_CHOICES.map((value) => ({ value, label: value ?? 'All' }));

export function ProgramChips(choice) {
  return <Chips label="Program model" options={OPTIONS} {...choice} />;
}
