export interface PushMessage {
  token: string;
  platform: 'ios' | 'android';
  title: string;
  body: string;
  link: string | null;
}

export interface PushRelay {
  /** Throws when the messages should be tried again. */
  send(messages: PushMessage[]): Promise<{ deadTokens: string[] }>;
}
