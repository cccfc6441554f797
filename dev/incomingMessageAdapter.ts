import axios, { getAdapter, type AxiosAdapter } from 'axios';

import { API_URL } from './constants';
import { getElement } from './getElement';

const MESSAGE_DURATION_MS = 20_000;

const sendRequest = getAdapter('xhr');
let hideTimer: number | undefined;

function hideMessage(): void {
  getElement('incoming-message').hidden = true;
}

async function showNewestMessage(phone: string): Promise<void> {
  const { data } = await axios.get<{ text: string }>(`${API_URL}/dev/sms`, {
    params: { phone },
  });
  const message = getElement('incoming-message');
  message.textContent = data.text;
  message.hidden = false;
  window.clearTimeout(hideTimer);
  hideTimer = window.setTimeout(hideMessage, MESSAGE_DURATION_MS);
}

/** Sends each request unchanged, and shows the fake SMS sender's message after a code request. */
export const incomingMessageAdapter: AxiosAdapter = async config => {
  const response = await sendRequest(config);
  if (config.url === '/auth/request-code') {
    await showNewestMessage(JSON.parse(config.data).phone);
  } else if (config.url === '/auth/verify') {
    hideMessage();
  }
  return response;
};
