import { StackActions, useNavigation } from '@react-navigation/native';

/** The returned function closes the current screen, and Compare if that is the screen below it. */
export function useCloseBranchScreens(): () => void {
  const navigation = useNavigation();
  return function closeBranchScreens() {
    const isOpenedFromCompare = navigation.getState()?.routes.at(-2)?.name === 'Compare';
    navigation.dispatch(StackActions.pop(isOpenedFromCompare ? 2 : 1));
  };
}
