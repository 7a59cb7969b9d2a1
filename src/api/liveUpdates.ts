import { useEffect } from 'react';

import { reloadMe } from './me';
import { queryClient } from './queryClient';

const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 30_000;

interface LiveMessage {
  topic: string;
  clubId: string | null;
}

const memberChangeListeners = new Set<() => unknown>();

/**
 * Calls `refetch` on mount and after each change to a member. For rows of another topic that show
 * a member's status or balance: refetching them while they are hidden would be wasted.
 */
export function useRefetchOnMemberChange(refetch: () => unknown): void {
  useEffect(() => {
    refetch();
    memberChangeListeners.add(refetch);
    return () => void memberChangeListeners.delete(refetch);
  }, [refetch]);
}

function refetchTopic({ topic, clubId }: LiveMessage): void {
  if (topic === 'members') memberChangeListeners.forEach((refetch) => refetch());
  const queryKey = topic === 'members' ? [topic] : [topic, clubId];
  void queryClient.invalidateQueries({ queryKey });
}

/** Refetches what the server reports as changed, until the returned function is called. */
export function connectLiveUpdates(apiUrl: string, token: string): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelay = MIN_RECONNECT_DELAY_MS;

  function openSocket(): void {
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/ws`);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => {
      const message: LiveMessage = JSON.parse(data);
      if (message.topic !== 'connected') return refetchTopic(message);
      reconnectDelay = MIN_RECONNECT_DELAY_MS;
      // Changes made before the subscription were not reported.
      void queryClient.invalidateQueries({}, { cancelRefetch: false });
    };
    socket.onclose = () => {
      // The server closes the socket when the account or the session changes.
      void reloadMe();
      // Jitter keeps phones from reconnecting together after a server restart.
      reconnectTimer = setTimeout(openSocket, reconnectDelay * (0.5 + Math.random() / 2));
      reconnectDelay = Math.min(reconnectDelay * 2, MAX_RECONNECT_DELAY_MS);
    };
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onclose = null;
    socket.close();
  };
}
