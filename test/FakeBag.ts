import type {
  BagItemResponse,
  BagRequest,
  RejectedItem,
} from '../src/store/api';
import { buildBag, buildBagItem } from './builders/bag';
import { buildErrorResponse, type FakeServer } from './FakeServer';

export const MAX_BAG_ITEMS = buildBag().max_items;

/** Items with the piece ids `<prefix>-0`, `<prefix>-1` and so on. */
export function buildBagItems(itemCount: number, prefix = 'other') {
  return Array.from({ length: itemCount }, (_, index) =>
    buildBagItem({ piece_id: `${prefix}-${index}`, name: `Piece ${index}` }),
  );
}

/** A model of the server's bag. Phones that share an account attach the same instance. */
export class FakeBag {
  version = 1;
  readonly soldOutPieceIds = new Set<string>();

  constructor(public items: BagItemResponse[] = []) {}

  attachTo(server: FakeServer) {
    server.setHandler('GET /bag', () => this.buildResponse([]));
    server.setHandler('PUT /bag', ({ body }) => this.replaceItems(body));
    return this;
  }

  listPieceIds() {
    return this.items.map(item => item.piece_id);
  }

  /** A change that does not come from the phone under test. */
  setItems(items: BagItemResponse[]) {
    this.items = items;
    this.version += 1;
  }

  replaceItems(request: BagRequest) {
    if (request.version !== this.version) {
      return buildErrorResponse(409, 'bag_version_stale');
    }
    const getKey = (item: BagRequest['items'][number]) =>
      `${item.child_id}/${item.piece_id}`;
    const storedKeys = this.items.map(getKey);
    const requestedKeys = request.items.map(getKey);
    const items = this.items.filter(item =>
      requestedKeys.includes(getKey(item)),
    );
    const additions = request.items.filter(
      item => !storedKeys.includes(getKey(item)),
    );

    const rejectedItems: RejectedItem[] = [];
    for (const item of additions) {
      if (this.soldOutPieceIds.has(item.piece_id)) {
        rejectedItems.push({ ...item, reason: 'sold_out' });
      } else if (items.length >= MAX_BAG_ITEMS) {
        rejectedItems.push({ ...item, reason: 'bag_full' });
      } else {
        items.push(buildBagItem(item));
      }
    }
    this.setItems(items);
    return this.buildResponse(rejectedItems);
  }

  private buildResponse(rejectedItems: RejectedItem[]) {
    const { version, items } = this;
    return {
      data: buildBag({ version, items, rejected_items: rejectedItems }),
    };
  }
}
