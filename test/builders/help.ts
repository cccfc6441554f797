import type { HelpMessageResponse } from '../../src/store/api';
import { createBuilder } from './createBuilder';

export const buildHelpMessage = createBuilder<HelpMessageResponse>({
  id: 'message-1',
  body: 'Can the rider come to the back gate?',
  booking_number: null,
  status: 'open',
  reply_text: null,
  created_at: '2027-01-09T06:30:00Z',
});
