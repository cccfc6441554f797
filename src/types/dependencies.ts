import type { AxiosAdapter } from 'axios';
import type { ComponentType, PropsWithChildren } from 'react';

/** Holds the session token in the platform keystore. */
export interface SecureStore {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  addListener(listener: (isOnline: boolean) => void): () => void;
}

export interface PaymentSheet {
  /** Resolves when the user is back in the app. Only the server knows the payment's result. */
  openCheckout(checkoutUrl: string): Promise<void>;
}

/** `pending` lasts until the user answers the prompt; `unavailable` means no back camera. */
export type CameraAccess = 'pending' | 'granted' | 'denied' | 'unavailable';

export interface QrCameraProps {
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for every frame that holds a QR code, so the same `value` can repeat. */
  onScan: (value: string) => void;
  onError: (error: Error) => void;
}

export interface QrScanner {
  /** Requests the camera permission on mount if the user has not answered yet. */
  useCameraAccess(): CameraAccess;
  /** Fills its parent with the camera preview. Render it only while access is `granted`. */
  Camera: ComponentType<QrCameraProps>;
}

export interface PdfDownload {
  url: string;
  headers: Record<string, string>;
  fileName: string;
}

/** Opens the system share sheet. The share methods also resolve when the user dismisses it. */
export interface Sharing {
  sharePdf(download: PdfDownload): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Deletes the files that `sharePdf` stored. */
  deleteDownloads(): Promise<void>;
}

export interface Clipboard {
  copyText(text: string): void;
}

/** Everything that differs between a phone, the browser preview and a test. */
export interface AppDependencies {
  /** The API's base URL, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
  secureStore: SecureStore;
  storage: KeyValueStorage;
  connectivity: Connectivity;
  paymentSheet: PaymentSheet;
  qrScanner: QrScanner;
  sharing: Sharing;
  clipboard: Clipboard;
  /** A `fetch` whose response body streams; used for server-sent events. */
  fetchStream: (url: string, init: RequestInit) => Promise<Response>;
  /** Replaces the network transport of axios. */
  httpAdapter?: AxiosAdapter;
  /** Replaces the provider that measures the device's safe area. */
  SafeAreaProvider?: ComponentType<PropsWithChildren>;
}
