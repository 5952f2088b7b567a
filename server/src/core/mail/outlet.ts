export interface Message {
  /** The same on every try. */
  id: string;
  userId: string;
  from: string;
  to: string;
  subject: string;
  text: string;
}

/** Sends one message at a time. */
export interface Line {
  send(message: Message, signal: AbortSignal): Promise<unknown>;
  close(): void;
}

/** Where mail goes: to a mail server, or into a folder. */
export interface Outlet {
  /** How many lines a process may have open. */
  lines: number;
  open(): Line;
}
