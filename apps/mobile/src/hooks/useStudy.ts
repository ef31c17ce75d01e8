import { useNavigation } from '@react-navigation/native';
import type { StudySettings } from '@rootling/domain';
import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';
import type { StudySnapshot, StudyStore } from '../services/study/StudyStore';
import { useObservable } from './useObservable';

export function useStudyStore(): StudyStore {
  return useObservable(useServices().account.workspace).store;
}

/** The learner's data. A covered screen stays mounted, so it catches up on focus rather than on every grade. */
export function useStudy(): StudySnapshot {
  const { snapshot } = useStudyStore();
  const navigation = useNavigation();
  const subscribe = useCallback(
    (notify: () => void) => {
      const unsubscribeFromStore = snapshot.subscribe(() => navigation.isFocused() && notify());
      const unsubscribeFromFocus = navigation.addListener('focus', notify);
      return () => {
        unsubscribeFromStore();
        unsubscribeFromFocus();
      };
    },
    [snapshot, navigation],
  );
  return useSyncExternalStore(subscribe, snapshot.get);
}

export function useStudySettings(): StudySettings {
  const { snapshot } = useStudyStore();
  return useSyncExternalStore(snapshot.subscribe, () => snapshot.get().settings);
}

export function useIsOnboarded(): boolean {
  const { snapshot } = useStudyStore();
  return useSyncExternalStore(snapshot.subscribe, () => snapshot.get().isOnboarded);
}
