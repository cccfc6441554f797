"""The only module that writes `Profile.coins` and `Profile.gems`."""

from uuid import UUID

from sqlalchemy import delete, select

from potli.accounts.models import Profile
from potli.core.database import db
from potli.core.pagination import Page, fetch_page
from potli.rewards.models import Currency, RewardEntry, RewardReason


def change_balance(
    profile: Profile, currency: Currency, delta: int, reason: RewardReason, ref_id: UUID
) -> None:
    """Add `delta` to a balance and record it in the ledger. The caller has locked `profile`."""
    if currency is Currency.COIN:
        profile.coins += delta
    else:
        profile.gems += delta
    db.session.add(
        RewardEntry(
            profile_id=profile.id, currency=currency, delta=delta, reason=reason, ref_id=ref_id
        )
    )


def list_entries(profile_id: UUID, cursor: UUID | None) -> Page[RewardEntry]:
    statement = select(RewardEntry).where(RewardEntry.profile_id == profile_id)
    return fetch_page(RewardEntry, statement, cursor)


def erase_ledger(profile: Profile) -> None:
    db.session.execute(delete(RewardEntry).where(RewardEntry.profile_id == profile.id))
    profile.coins = 0
    profile.gems = 0
