import { getHealth } from '@dodam/domain/endpoints/system';
import { SECOND } from '@dodam/domain/rules/time';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState, Platform } from 'react-native';
import { send } from '@/libs/api/http';
import { keepCache, queryClient } from '@/libs/api/queryClient';
import { watchLinks } from '@/libs/device/links';
import { watchNetwork } from '@/libs/device/network';
import { watchNotificationTaps } from '@/libs/device/notifications';
import { isOnline, useConnection } from '@/libs/stores/connection';
import { openLink } from '@/libs/stores/link';
import { restoreSession, useSession } from '@/libs/stores/session';
import { useLanguage, useSettings } from '@/libs/stores/settings';

const PROBE_EVERY = 3 * SECOND;

function useConnectionWatch() {
  const lost = useConnection(({ connected, reachable }) => connected && !reachable);

  useEffect(() => {
    const stops = [
      useConnection.subscribe((state) => onlineManager.setOnline(isOnline(state))),
      watchNetwork((connected) => useConnection.setState({ connected, reachable: true })),
    ];
    const appState = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => [...stops, () => appState.remove()].forEach((stop) => stop());
  }, []);

  // Queries pause while the server is out of reach, so something has to notice its return.
  useEffect(() => {
    if (!lost) return;
    const { signal } = new AbortController();
    const timer = setInterval(
      () => send({ url: getHealth.path, signal }).catch(() => undefined),
      PROBE_EVERY,
    );
    return () => clearInterval(timer);
  }, [lost]);
}

/** Restores the settings, the sign-in and the cache, none of which needs a network. True once done. */
export function useStartup(): boolean {
  const [started, setStarted] = useState(false);
  const language = useLanguage();
  useConnectionWatch();
  useEffect(() => watchLinks(openLink), []);
  useEffect(() => watchNotificationTaps(openLink), []);

  useEffect(() => {
    void Promise.allSettled([useSettings.persist.rehydrate(), restoreSession().then(keepCache)]).then(() =>
      setStarted(true),
    );
    return useSession.subscribe(({ user }, before) => {
      if (before.user && before.user.id !== user?.id) queryClient.clear();
    });
  }, []);

  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
    // Some answers are worded by the server.
    void queryClient.invalidateQueries();
  }, [language]);

  return started;
}
