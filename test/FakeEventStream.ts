import type { BookingStatus } from '../src/store/api';
import type { AppDependencies } from '../src/types/dependencies';

interface Connection {
  url: string;
  init: RequestInit;
  controller: ReadableStreamDefaultController<Uint8Array>;
}

/** The server side of `fetchStream`. The send and close methods act on the newest connection. */
export class FakeEventStream {
  readonly connections: Connection[] = [];
  /** While false, each new request gets an error status. */
  isAvailable = true;

  readonly fetchStream: AppDependencies['fetchStream'] = async (url, init) => {
    const body = new ReadableStream<Uint8Array>({
      start: controller => {
        this.connections.push({ url, init, controller });
        init.signal?.addEventListener('abort', () =>
          controller.error(new Error('The request was aborted.')),
        );
      },
    });
    return { ok: this.isAvailable, body } as Response;
  };

  get openConnectionCount() {
    return this.connections.filter(({ init }) => !init.signal?.aborted).length;
  }

  sendText(text: string) {
    this.connections.at(-1)!.controller.enqueue(new TextEncoder().encode(text));
  }

  sendEvent(revision = 0, status: BookingStatus = 'booked') {
    this.sendText(
      `event:booking\ndata:${JSON.stringify({ revision, status })}\n\n`,
    );
  }

  sendHeartbeat() {
    this.sendText(': heartbeat\n\n');
  }

  closeConnection() {
    this.connections.at(-1)!.controller.close();
  }
}
