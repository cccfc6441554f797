import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import { useSnackbar } from '../../hooks/useSnackbar';
import type { AddressSnapshotResponse } from '../../store/api';
import { formatLocality } from '../../utils/addresses';
import { formatPhone } from '../../utils/phone';

interface ContactLinks {
  openDialler(phone: string): void;
  openDirections(address: AddressSnapshotResponse): void;
}

/** Omits the landmark, because a maps app would navigate to it instead of the address. */
function buildDirectionsUrl(address: AddressSnapshotResponse): string {
  const destination = encodeURIComponent(
    `${address.line1}, ${formatLocality(address)}`,
  );
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${destination}`
    : `geo:0,0?q=${destination}`;
}

export function useContactLinks(): ContactLinks {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();

  return {
    openDialler(phone) {
      Linking.openURL(`tel:${phone}`).catch(() =>
        showSnackbar({
          title: t('rider.contact.callFailed'),
          message: formatPhone(phone),
        }),
      );
    },
    openDirections(address) {
      Linking.openURL(buildDirectionsUrl(address)).catch(() =>
        showSnackbar({ title: t('rider.contact.directionsFailed') }),
      );
    },
  };
}
