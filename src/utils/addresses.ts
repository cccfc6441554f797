import type { AddressSnapshotResponse } from '../store/api/generated';

/** "204, Palm Court, Indiranagar" */
export function formatShortAddress({
  line1,
  area,
}: AddressSnapshotResponse): string {
  return `${line1}, ${area}`;
}

/** "Indiranagar, 560038" */
export function formatLocality({
  area,
  pincode,
}: AddressSnapshotResponse): string {
  return `${area}, ${pincode}`;
}
