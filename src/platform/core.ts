import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';

export interface TokenStorage {
  readRefreshToken(): Promise<string | undefined>;
  writeRefreshToken(token: string): Promise<void>;
  deleteRefreshToken(): Promise<void>;
}

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD`, `HH:mm`, or an empty string. */
  value: string;
  label: string;
  /** `value` is undefined for typed text that is not a date or time. */
  onChange(value: string | undefined): void;
  onBlur?(): void;
}

export interface KeyboardFocus {
  /** Returns the function that gives the focus back to the control that has it now. */
  saveFocus(): () => void;
  /** Moves the focus to the start of the visible screen, unless it is already in that screen. */
  focusScreen(): void;
}

export interface CoreServices {
  defaultServerUrl: string;
  canChangeServer: boolean;
  deviceName: string;
  /** Null in a browser, where an HttpOnly cookie holds the refresh token. */
  tokenStorage: TokenStorage | null;
  httpAdapter: AxiosAdapter | 'xhr';
  DateTimeInput: ComponentType<DateTimeInputProps>;
  /** Null on phones, where the share sheet offers to copy. */
  copyText: ((text: string) => Promise<void>) | null;
  /** Makes a browser ask before it closes the page, until the returned function is called. */
  guardAgainstExit?(): () => void;
  /** Absent on phones, whose system moves the focus. */
  keyboardFocus?: KeyboardFocus;
  /** Extra content below the sign-in form. */
  SignInFooter?: ComponentType;
}
