import { useState } from 'react';

import { useListAddressesQuery, type AddressResponse } from '../store/api';

export interface AddressSelection {
  /** Undefined while loading. */
  addresses: AddressResponse[] | undefined;
  /** Defaults to the first serviceable address. Undefined while there is no address. */
  selectedAddress: AddressResponse | undefined;
  selectAddress(addressId: string): void;
}

/** An address that is added while the caller is mounted becomes the selected one. */
export function useAddressSelection(): AddressSelection {
  const addresses = useListAddressesQuery().data?.items;
  const [selectedId, setSelectedId] = useState<string>();
  const [previousAddresses, setPreviousAddresses] = useState(addresses);

  if (addresses !== previousAddresses) {
    setPreviousAddresses(addresses);
    const addedAddress = addresses?.find(({ id }) =>
      previousAddresses?.every(previous => previous.id !== id),
    );
    if (addedAddress) {
      setSelectedId(addedAddress.id);
    }
  }

  return {
    addresses,
    selectedAddress:
      addresses?.find(address => address.id === selectedId) ??
      addresses?.find(address => address.is_serviceable) ??
      addresses?.[0],
    selectAddress: setSelectedId,
  };
}
