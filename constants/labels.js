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
