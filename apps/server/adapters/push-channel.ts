interface PushMessage {
  userId: string;
  title: string;
  body: string;
  data: Record<string, string | null>;
}

export interface PushChannel {
  registerDevice(token: string, userId: string): Promise<void>;
  send(userId: string, title: string, body: string, data: PushMessage["data"]): Promise<void>;
  /** Returns a function that stops the handler. */
  onReceive(handler: (message: PushMessage) => void): () => void;
}

/** Delivers to handlers in this process. With no vendor to reach a phone, the app polls for its notices. */
export function createLocalPushChannel(): PushChannel {
  const handlers = new Set<(message: PushMessage) => void>();
  return {
    // Messages here are addressed by user, so a device token has no use.
    registerDevice: () => Promise.resolve(),
    async send(userId, title, body, data) {
      await Promise.allSettled([...handlers].map(async (handler) => handler({ userId, title, body, data })));
    },
    onReceive(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
