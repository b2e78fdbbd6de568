export interface TextStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface ClearableStore extends TextStore {
  clear(): Promise<void>;
}

/** A file on this device, chosen by the person. */
export interface PickedFile {
  uri: string;
  name: string;
  type: string;
}

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:MM`. */
  value: string | null | undefined;
  onChange: (value: string | null) => void;
  /** Where a phone's picker opens while there is no value. */
  initial: string;
  min?: string;
  max?: string;
  minuteStep?: 1 | 5 | 10 | 15 | 30;
  language: string;
}

export type PushPermission = 'granted' | 'denied' | 'undetermined' | 'unsupported';

export interface OutsidePageProps {
  url: string;
  title: string;
}
