from collections.abc import Sequence
from typing import Unpack
from uuid import UUID

from sqlalchemy import delete, select

from potli.accounts.service import lock_profile
from potli.addresses.models import Address, AddressSnapshot, ServiceArea
from potli.core.database import db, find_by_idempotency_key, insert_row, update_row
from potli.core.errors import ErrorCode, NotFoundError, UnprocessableError


def is_pincode_served(pincode: str) -> bool:
    service_area = db.session.get(ServiceArea, pincode)
    return service_area is not None and service_area.active


def list_addresses(parent_id: UUID) -> Sequence[Address]:
    return db.session.scalars(
        select(Address)
        .where(Address.parent_id == parent_id)
        .order_by(Address.created_at, Address.id)
    ).all()


def get_address(address_id: UUID, *, parent_id: UUID) -> Address:
    address = db.session.get(Address, address_id)
    if address is None or address.parent_id != parent_id:
        raise NotFoundError("Address", address_id)
    return address


def get_serviceable_address(address_id: UUID, *, parent_id: UUID) -> Address:
    address = get_address(address_id, parent_id=parent_id)
    if not address.is_serviceable:
        raise UnprocessableError(
            ErrorCode.ADDRESS_NOT_SERVED,
            f"Pincode {address.pincode} is not in an active service area.",
        )
    return address


def create_address(
    *, parent_id: UUID, idempotency_key: str | None = None, **fields: Unpack[AddressSnapshot]
) -> Address:
    """A repeated `idempotency_key` returns the address that it created."""
    lock_profile(parent_id)
    existing_address = find_by_idempotency_key(Address, idempotency_key, parent_id=parent_id)
    return existing_address or insert_row(
        Address(parent_id=parent_id, idempotency_key=idempotency_key, **fields)
    )


def update_address(
    address_id: UUID, *, parent_id: UUID, **fields: Unpack[AddressSnapshot]
) -> Address:
    lock_profile(parent_id)
    return update_row(get_address(address_id, parent_id=parent_id), fields)


def delete_address(address_id: UUID, *, parent_id: UUID) -> None:
    lock_profile(parent_id)
    db.session.delete(get_address(address_id, parent_id=parent_id))


def erase_addresses(parent_id: UUID) -> None:
    db.session.execute(delete(Address).where(Address.parent_id == parent_id))
