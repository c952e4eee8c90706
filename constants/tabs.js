export const TABS = [
  { name: 'Dashboard', icon: 'grid', path: '' },
  { name: 'Behavior', icon: 'heart', path: 'behavior' },
  { name: 'Notes', icon: 'document-text', path: 'notes' },
  { name: 'Notifications', icon: 'notifications', path: 'notifications', showsUnread: true },
];
