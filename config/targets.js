import { StackActions } from '@react-navigation/native';

const SCREEN_FOR = {
  notes: 'Note',
  observations: 'Observation',
  periods: 'Periods',
  recommendations: 'Recommendation',
  requests: 'Request',
  students: 'Child',
  walkthroughs: 'Walkthrough',
};

/** Opens a notification's `targetPath`. A kind of record that this version doesn't know opens the feed. */
export function openTarget(navigation, targetPath = '') {
  const [, collection, id] = targetPath.split('/');
  if (SCREEN_FOR[collection])
    navigation.dispatch(StackActions.push(SCREEN_FOR[collection], id && { id }));
  else navigation.navigate('Tabs', { screen: 'Notifications' }, { pop: true });
}
