// The starter activities are model-written and claim no evidence base.
import { COGNITIVE_FLEXIBILITY } from './cognitiveFlexibility.js';
import { GENERAL } from './general.js';
import { INHIBITORY_CONTROL } from './inhibitoryControl.js';
import { WORKING_MEMORY } from './workingMemory.js';

export const STARTER_ACTIVITIES = [
  ...WORKING_MEMORY,
  ...INHIBITORY_CONTROL,
  ...COGNITIVE_FLEXIBILITY,
  ...GENERAL,
];
