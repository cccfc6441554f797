import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { fetch } from 'expo/fetch';
import { getVersion } from 'react-native-device-info';

import type { AppDependencies } from '../../types/dependencies';
import { parseApiUrl } from './apiUrl';
import { createConnectivity } from './connectivity';
import { paymentSheet } from './paymentSheet';
import { QrCamera } from './QrCamera';
import { secureStore } from './secureStore';
import { sharing } from './sharing';
import { useCameraAccess } from './useCameraAccess';

export const nativeDependencies: AppDependencies = {
  apiUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL),
  appVersion: getVersion(),
  secureStore,
  storage: AsyncStorage,
  connectivity: createConnectivity(),
  paymentSheet,
  qrScanner: { useCameraAccess, Camera: QrCamera },
  sharing,
  clipboard: { copyText: text => Clipboard.setString(text) },
  fetchStream: fetch,
};
