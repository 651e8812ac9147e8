import Constants from 'expo-constants';
import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';

export function DocumentTitle({ title }: { title: string }): ReactNode {
  useFocusEffect(
    useCallback(() => {
      document.title = [title, Constants.expoConfig?.name].join(' · ');
    }, [title]),
  );
  return null;
}
