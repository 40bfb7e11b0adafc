import {
  type RouteProp,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { AppParamList } from '../navigation/types';

type AppNavigation = NativeStackNavigationProp<AppParamList>;

/** Reaches every route: an action bubbles up to the navigator that has it. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

export function useRouteParams<Name extends keyof AppParamList>(): RouteProp<
  AppParamList,
  Name
>['params'] {
  return useRoute<RouteProp<AppParamList, Name>>().params;
}
