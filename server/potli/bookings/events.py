"""Server-sent events. An event names a booking's revision; a client with an older one refetches."""

import json
import logging
import time
from collections.abc import Iterator
from functools import partial
from uuid import UUID

from flask import Flask, current_app
from flask_sse import Message, ServerSentEventsBlueprint
from redis import Redis, RedisError
from redis.client import PubSub

from potli.bookings.models import Booking
from potli.core.after_commit import run_after_commit
from potli.core.errors import ErrorCode, UnavailableError
from potli.core.jobs import REDIS_TIMEOUTS

logger = logging.getLogger(__name__)

EVENT_TYPE = "booking"
HEARTBEAT = ": heartbeat\n\n"
HEARTBEAT_SECONDS = 15
SUBSCRIBE_TIMEOUT_SECONDS = 1
# A client reconnects when its stream ends, which authorizes it again.
STREAM_LIFETIME_SECONDS = 10 * 60
# Each open stream holds one connection.
MAX_REDIS_CONNECTIONS = 4000


class EventPublisher(ServerSentEventsBlueprint):  # type: ignore[misc]  # Flask-SSE has no types.
    """Flask-SSE on a shared client; the base class connects again for each event."""

    @property
    def redis(self) -> Redis:
        client: Redis = current_app.extensions["redis"]
        return client


publisher = EventPublisher("sse", __name__)


def init_events(app: Flask, redis_url: str) -> None:
    app.extensions["redis"] = Redis.from_url(
        redis_url, max_connections=MAX_REDIS_CONNECTIONS, **REDIS_TIMEOUTS
    )


def get_channel(booking_id: UUID) -> str:
    return f"booking:{booking_id}"


def build_event_data(booking: Booking) -> dict[str, object]:
    return {"booking_id": str(booking.id), "status": booking.status, "revision": booking.revision}


def record_booking_change(booking: Booking) -> None:
    """Increment the locked booking's revision, and notify its streams after the commit."""
    booking.revision += 1
    run_after_commit(partial(publish_event, get_channel(booking.id), build_event_data(booking)))


def publish_event(channel: str, data: dict[str, object]) -> None:
    try:
        publisher.publish(data, type=EVENT_TYPE, channel=channel)
    except RedisError:
        logger.warning("Redis is unreachable; the event on channel '%s' was dropped.", channel)


def subscribe_to_booking(booking_id: UUID) -> PubSub:
    """Return a subscription that Redis has confirmed."""
    subscription = publisher.redis.pubsub(ignore_subscribe_messages=True)
    try:
        subscription.subscribe(get_channel(booking_id))
        subscription.get_message(timeout=SUBSCRIBE_TIMEOUT_SECONDS)
    except RedisError as error:
        subscription.close()
        raise UnavailableError(
            ErrorCode.SERVICE_UNAVAILABLE, "Redis is unreachable; poll the booking instead."
        ) from error
    return subscription


def generate_events(subscription: PubSub, snapshot: dict[str, object]) -> Iterator[str]:
    yield str(Message(snapshot, type=EVENT_TYPE))
    deadline = time.monotonic() + STREAM_LIFETIME_SECONDS
    while time.monotonic() < deadline:
        try:
            message = subscription.get_message(timeout=HEARTBEAT_SECONDS)
        except RedisError:
            return
        yield str(Message(**json.loads(message["data"]))) if message else HEARTBEAT
