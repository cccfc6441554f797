import { api } from '../../store/api';
import { getToday } from '../../utils/dates';

/** The date on the rider's list, which does not depend on the phone's clock. */
export function useServerToday(): string {
  const { data } = api.endpoints.listRiderBookings.useQueryState();
  return data?.today ?? getToday();
}
