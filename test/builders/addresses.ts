import type {
  AddressResponse,
  AddressSnapshotResponse,
} from '../../src/store/api';
import { createBuilder } from './createBuilder';

export const buildAddressSnapshot = createBuilder<AddressSnapshotResponse>({
  label: 'Home',
  line1: '204, Palm Court',
  area: 'Indiranagar',
  landmark: null,
  pincode: '560038',
});

export const buildAddress = createBuilder<AddressResponse>({
  ...buildAddressSnapshot(),
  id: 'address-1',
  is_serviceable: true,
});
