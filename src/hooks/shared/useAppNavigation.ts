import { type NavigationProp, StackActions, useNavigation } from '@react-navigation/native';

import type { RootStackParamList, RouteName } from '@/navigation/routes';

interface AppNavigation {
  /** Tells whether it moved. */
  open: <Name extends RouteName>(name: Name, params?: RootStackParamList[Name]) => boolean;
  back: () => void;
}

/** Navigation that only the screen on top can do, so a burst of taps moves once. */
export function useAppNavigation(): AppNavigation {
  const navigation = useNavigation<NavigationProp<RootStackParamList>>();
  return {
    open: (name, params) => {
      if (!navigation.isFocused()) return false;
      navigation.dispatch(StackActions.push(name, params));
      return true;
    },
    back: () => {
      if (navigation.isFocused()) navigation.goBack();
    },
  };
}
