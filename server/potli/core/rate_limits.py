"""Sliding-window rate limits, counted in PostgreSQL so that all processes share them."""

import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import Index, delete, func, select
from sqlalchemy.orm import Mapped

from potli.core.clock import get_now
from potli.core.database import TimestampedEntity, db
from potli.core.errors import RateLimitError
from potli.core.hashing import compute_keyed_hash

MAX_WINDOW = timedelta(days=1)


class RateLimitEvent(TimestampedEntity):
    __tablename__ = "rate_limit_events"
    __table_args__ = (Index(None, "key", "created_at"),)

    key: Mapped[str]


@dataclass(frozen=True)
class RateLimit:
    name: str
    subject: str
    max_count: int
    window: timedelta

    @property
    def key(self) -> str:
        return compute_keyed_hash(f"{self.name}:{self.subject}")


def check_rate_limit(*limits: RateLimit) -> None:
    """Raise `RateLimitError` for the limit with the longest wait, if any of `limits` is reached.

    Their keys stay locked until the transaction ends.
    """
    for limit in limits:
        db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(limit.key, 0))))
    wait_seconds, name = max((calculate_wait_seconds(limit), limit.name) for limit in limits)
    if wait_seconds:
        raise RateLimitError(name, wait_seconds)


def calculate_wait_seconds(limit: RateLimit) -> int:
    window_start = get_now() - limit.window
    oldest_counted_at = db.session.scalar(
        select(RateLimitEvent.created_at)
        .where(RateLimitEvent.key == limit.key, RateLimitEvent.created_at > window_start)
        .order_by(RateLimitEvent.created_at.desc())
        .offset(limit.max_count - 1)
        .limit(1)
    )
    if oldest_counted_at is None:
        return 0
    return math.ceil((oldest_counted_at - window_start).total_seconds())


def record_rate_limit_event(limit: RateLimit) -> None:
    db.session.add(RateLimitEvent(key=limit.key))


def delete_expired_rate_limit_events() -> None:
    db.session.execute(
        delete(RateLimitEvent).where(RateLimitEvent.created_at < get_now() - MAX_WINDOW)
    )
