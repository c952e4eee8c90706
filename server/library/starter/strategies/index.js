// The starter strategies are model-written and claim no evidence base.
import { ATTENTION } from './attention.js';
import { EARLY_LITERACY } from './earlyLiteracy.js';
import { EARLY_MATH } from './earlyMath.js';
import { GENERAL } from './general.js';
import { LANGUAGE } from './language.js';
import { MEMORY } from './memory.js';
import { MOTOR } from './motor.js';
import { PRACTICE } from './practice.js';
import { SELF_CONTROL } from './selfControl.js';
import { SOCIAL_SKILLS } from './socialSkills.js';

export const STARTER_STRATEGIES = [
  ...ATTENTION,
  ...MEMORY,
  ...SELF_CONTROL,
  ...LANGUAGE,
  ...MOTOR,
  ...EARLY_MATH,
  ...EARLY_LITERACY,
  ...SOCIAL_SKILLS,
  ...GENERAL,
  ...PRACTICE,
];
