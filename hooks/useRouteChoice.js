import { useNavigation, useRoute } from '@react-navigation/native';

/** One of `choices`, the first unless told otherwise. It is kept in the screen's address, so a reload keeps it. */
export function useRouteChoice(name, choices) {
  const navigation = useNavigation();
  const given = useRoute().params?.[name];
  const choose = (choice) =>
    navigation.setParams({ [name]: choice === choices[0] ? undefined : choice });
  return [choices.includes(given) ? given : choices[0], choose];
}
