"""Side effects that must wait for the current transaction to commit."""

from collections.abc import Callable

from sqlalchemy import event
from sqlalchemy.orm import Session

from potli.core.database import db

CALLBACKS_KEY = "after_commit_callbacks"


def run_after_commit(callback: Callable[[], None]) -> None:
    """Call `callback` after the commit; a rollback discards it. It must not use the session."""
    db.session.info.setdefault(CALLBACKS_KEY, []).append(callback)


@event.listens_for(Session, "after_commit")
def run_callbacks(session: Session) -> None:
    for callback in session.info.pop(CALLBACKS_KEY, []):
        callback()


@event.listens_for(Session, "after_rollback")
def discard_callbacks(session: Session) -> None:
    session.info.pop(CALLBACKS_KEY, None)
