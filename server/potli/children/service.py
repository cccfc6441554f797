from collections.abc import Sequence
from datetime import date
from typing import NamedTuple, TypedDict, Unpack
from uuid import UUID

from sqlalchemy import bindparam, delete, select

from potli.accounts.service import lock_profile
from potli.children.models import Child, Gender
from potli.core.clock import get_now
from potli.core.database import db, fetch_rows, find_by_idempotency_key, insert_row, update_row
from potli.core.errors import ErrorCode, ForbiddenError, NotFoundError

SELECT_CHILDREN = (
    select(Child)
    .where(Child.parent_id == bindparam("parent_id"), Child.deleted_at.is_(None))
    .order_by(Child.created_at, Child.id)
)
SELECT_CHILD = SELECT_CHILDREN.where(Child.id == bindparam("child_id"))
SELECT_CHILD_FIT = SELECT_CHILD.with_only_columns(
    Child.dob, Child.gender, Child.size_code, Child.shoe_size
)


class ChildFit(NamedTuple):
    """What decides whether a look suits a child."""

    dob: date
    gender: Gender
    size_code: str
    shoe_size: str | None


class ChildFields(TypedDict):
    name: str
    dob: date
    gender: Gender
    size_code: str
    shoe_size: str | None


def list_children(parent_id: UUID) -> Sequence[Child]:
    return db.session.scalars(SELECT_CHILDREN, {"parent_id": parent_id}).all()


def get_child(child_id: UUID, *, parent_id: UUID) -> Child:
    child = db.session.scalar(SELECT_CHILD, {"child_id": child_id, "parent_id": parent_id})
    if child is None:
        raise NotFoundError("Child", child_id)
    return child


def get_child_fit(child_id: UUID, *, parent_id: UUID) -> ChildFit:
    rows = fetch_rows(SELECT_CHILD_FIT, child_id=child_id, parent_id=parent_id)
    if not rows:
        raise NotFoundError("Child", child_id)
    return ChildFit(**rows[0])


def create_child(
    *, parent_id: UUID, idempotency_key: str | None = None, **fields: Unpack[ChildFields]
) -> Child:
    """A repeated `idempotency_key` returns the child that it created."""
    if lock_profile(parent_id).consented_at is None:
        raise ForbiddenError(
            ErrorCode.CONSENT_REQUIRED, f"Profile {parent_id} has not completed onboarding."
        )
    existing_child = find_by_idempotency_key(Child, idempotency_key, parent_id=parent_id)
    return existing_child or insert_row(
        Child(parent_id=parent_id, idempotency_key=idempotency_key, **fields)
    )


def update_child(child_id: UUID, *, parent_id: UUID, **fields: Unpack[ChildFields]) -> Child:
    lock_profile(parent_id)
    return update_row(get_child(child_id, parent_id=parent_id), fields)


def anonymize_child(child: Child) -> None:
    child.name = None
    child.dob = None
    child.idempotency_key = None
    child.deleted_at = get_now()


def erase_children(parent_id: UUID) -> None:
    db.session.execute(delete(Child).where(Child.parent_id == parent_id))
