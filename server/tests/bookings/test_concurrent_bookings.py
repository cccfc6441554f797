"""Runs under gunicorn, where a blocking lock wait would stall a whole gevent worker."""

from collections import Counter
from datetime import time
from functools import partial

from tests.bookings.helpers import post_booking, prepare_booking_body
from tests.clients import create_http_client
from tests.concurrency import run_concurrently
from tests.factories import insert_parent, insert_piece, insert_slot

PARENT_COUNT = 20


def prepare_request(server_url, **body_arguments):
    parent = insert_parent()
    return create_http_client(server_url, parent), prepare_booking_body(parent, **body_arguments)


def send_request(client, body, idempotency_key):
    with client:
        return post_booking(client, body, idempotency_key).json()


def post_concurrently(requests, idempotency_key=None):
    return run_concurrently(
        [partial(send_request, client, body, idempotency_key) for client, body in requests]
    )


def count_results(response_bodies):
    return Counter(body.get("status") or body["code"] for body in response_bodies)


def test_one_parent_books_a_slot_of_capacity_one(server_url):
    slot = insert_slot(capacity=1)
    requests = [prepare_request(server_url, slot=slot) for _ in range(PARENT_COUNT)]

    assert count_results(post_concurrently(requests)) == {"booked": 1, "slot_full": 19}


def test_one_parent_gets_the_last_unit_of_a_piece(server_url):
    piece = insert_piece(stock=1)
    slots = [insert_slot(start=time(10, minute)) for minute in range(PARENT_COUNT)]
    requests = [prepare_request(server_url, slot=slot, pieces=[piece]) for slot in slots]

    assert count_results(post_concurrently(requests)) == {"booked": 1, "pieces_sold_out": 19}


def test_bags_in_opposite_order_do_not_deadlock(server_url):
    pieces = [insert_piece(stock=PARENT_COUNT) for _ in range(3)]
    requests = []
    for minute in range(PARENT_COUNT):
        pieces.reverse()
        requests.append(
            prepare_request(server_url, slot=insert_slot(start=time(10, minute)), pieces=pieces)
        )

    assert count_results(post_concurrently(requests)) == {"booked": PARENT_COUNT}


def test_concurrent_retries_return_one_booking(server_url, parent):
    body = prepare_booking_body(parent)
    requests = [(create_http_client(server_url, parent), body) for _ in range(5)]

    response_bodies = post_concurrently(requests, idempotency_key="key")

    assert len({body["id"] for body in response_bodies}) == 1
