import { version } from '../package.json';
import type { AppDependencies, PdfDownload } from '../src/types/dependencies';
import { API_URL, TOKEN_KEY } from './constants';
import { fakePaymentSheet } from './fakePaymentSheet';
import { fakeQrScanner } from './fakeQrScanner';
import { FakeSafeAreaProvider } from './FakeSafeAreaProvider';
import { incomingMessageAdapter } from './incomingMessageAdapter';

async function downloadPdf({
  url,
  headers,
  fileName,
}: PdfDownload): Promise<void> {
  const response = await fetch(url, { headers });
  if (!response.ok) {
    throw new Error(`GET ${url} returned status ${response.status}.`);
  }
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await response.blob());
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

function copyText(text: string): Promise<void> {
  return navigator.clipboard.writeText(text);
}

// sessionStorage is separate for each browser tab, so a parent and a rider can run side by side.
export const previewDependencies: AppDependencies = {
  apiUrl: API_URL,
  appVersion: version,
  secureStore: {
    getToken: async () => sessionStorage.getItem(TOKEN_KEY),
    setToken: async token => sessionStorage.setItem(TOKEN_KEY, token),
    deleteToken: async () => sessionStorage.removeItem(TOKEN_KEY),
  },
  storage: {
    getItem: async key => sessionStorage.getItem(key),
    setItem: async (key, value) => sessionStorage.setItem(key, value),
  },
  connectivity: {
    addListener(listener) {
      const reportState = () => listener(navigator.onLine);
      window.addEventListener('online', reportState);
      window.addEventListener('offline', reportState);
      reportState();
      return () => {
        window.removeEventListener('online', reportState);
        window.removeEventListener('offline', reportState);
      };
    },
  },
  paymentSheet: fakePaymentSheet,
  qrScanner: fakeQrScanner,
  sharing: {
    sharePdf: downloadPdf,
    shareText: copyText,
    deleteDownloads: async () => {},
  },
  clipboard: { copyText },
  fetchStream: (url, init) => fetch(url, init),
  httpAdapter: incomingMessageAdapter,
  SafeAreaProvider: FakeSafeAreaProvider,
};
