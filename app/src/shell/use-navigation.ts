import { type NavigationProp, type ParamListBase, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { ScreenName, Screens } from './feature';
import { type Go, useRouter } from './router';

export const useGo = (): Go => useRouter().go;
export const useOpenPath = (): ((path: string) => void) => useRouter().openPath;

export function useGoBack(): () => void {
  const navigation = useNavigation();
  return useCallback(() => navigation.goBack(), [navigation]);
}

/** Changes this screen's params, and so its address, with no new step in the history. */
export function useSetParams<Name extends ScreenName>(): (params: Partial<Screens[Name]>) => void {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  return useCallback((params) => navigation.setParams(params), [navigation]);
}
