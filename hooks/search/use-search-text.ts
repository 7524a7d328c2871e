import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { saveRecentSearch } from '@/services/recent-searches';
import { useSessionStore } from '@/store/session-store';

export function useSearchText() {
  const navigation = useNavigation();
  const [text, setText] = useState('');

  // Most searches end by opening a result, without the keyboard's search key.
  useEffect(
    () => navigation.addListener('blur', () => saveRecentSearch(text.trim())),
    [navigation, text],
  );

  // The tab stays mounted after a sign-out, and the next account must not see this text.
  useEffect(
    () =>
      useSessionStore.subscribe(({ user }) => {
        if (!user) setText('');
      }),
    [],
  );

  return { text, setText, submitText: () => saveRecentSearch(text.trim()) };
}
