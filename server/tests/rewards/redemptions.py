from uuid import uuid4

from tests.clients import create_client
from tests.factories import insert_address, insert_gift


def post_redemption(client, gift_id, address_id, idempotency_key=None):
    return client.post(
        f"/gifts/{gift_id}/redeem",
        json={"address_id": address_id},
        headers={"Idempotency-Key": idempotency_key or uuid4().hex},
    )


def redeem_gift(parent, gift=None, *, address=None, idempotency_key=None):
    gift = gift or insert_gift()
    address = address or insert_address(parent=parent)
    return post_redemption(create_client(parent), gift.id, address.id, idempotency_key)
