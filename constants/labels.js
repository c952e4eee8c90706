export const ASSESSMENT_STATUS = {
  validated: { label: 'Validated', tone: 'green' },
  pending: { label: 'Pending', tone: 'amber' },
  invalid: { label: 'Invalid', tone: 'red' },
  notAssessed: { label: 'Not assessed', tone: 'plain' },
};

export const CONSULTATION_STATUS = {
  none: { tone: 'plain' },
  requested: { label: 'Consultation requested', tone: 'amber' },
  enrolled: { label: 'In consultation', tone: 'green' },
  declined: { label: 'Consultation declined', tone: 'purple' },
  closed: { label: 'Consultation closed', tone: 'purple' },
};

export const VISIBILITY = {
  private: {
    label: 'Private',
    icon: 'lock-closed',
    tone: 'purple',
    about: 'Only you can read it.',
  },
  shared: {
    label: 'Shared',
    icon: 'people',
    tone: 'amber',
    about: 'You and the colleagues you chose can read it.',
  },
  public: {
    label: 'Public',
    icon: 'school',
    tone: 'green',
    about: 'This school’s principals and coaches can read it.',
  },
};

export const INCIDENT_CHIPS = {
  type: [
    'Left the group',
    'Hitting or pushing',
    'Tantrum',
    'Refusal',
    'Throwing things',
    'Shutting down',
  ],
  antecedent: [
    'Transition',
    'Asked to do a task',
    'Told no',
    'Peer conflict',
    'Waiting',
    'Drop-off',
  ],
  consequence: [
    'Redirected',
    'Calm corner',
    'Talked it through',
    'Offered a choice',
    'Family contacted',
  ],
};

/** How version history words each field. */
export const FIELD_NAMES = {
  title: 'the title',
  body: 'the text',
  visibility: 'the visibility',
  sharedWith: 'who it is shared with',
  attachmentIds: 'the photos',
  classroomId: 'the linked classroom',
  studentId: 'the linked child',
  observationId: 'the linked observation',
  partA: 'the ratings',
  partB: 'the answers',
  focusSeen: 'whether the focus was seen',
  at: 'the time',
  type: 'the type',
  antecedent: 'what came before',
  behavior: 'what the child did',
  consequence: 'what came after',
  withdrawn: 'it to withdrawn',
  primaryFunctions: 'the primary functions',
  secondaryFields: 'the secondary fields',
  preferredReinforcer: 'the preferred reinforcer',
  strengths: 'the strengths',
  areasOfFocus: 'the areas of focus',
  interventionsAttempted: 'the interventions attempted',
};
