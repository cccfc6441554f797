from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import Select, select

from potli.accounts.models import Profile
from potli.accounts.service import has_rejoined
from potli.core.clock import get_now
from potli.core.database import db
from potli.core.errors import ErrorCode, UnprocessableError
from potli.core.pagination import Page, fetch_page
from potli.core.short_codes import normalize_short_code
from potli.rewards.ledger import change_balance
from potli.rewards.models import Currency, RewardReason

REFERRAL_COINS = 100
REFERRAL_GEMS = 10


def apply_referral_code(profile: Profile, referral_code: str) -> None:
    referrer = db.session.scalar(
        select(Profile).where(
            Profile.referral_code == normalize_short_code(referral_code), Profile.active
        )
    )
    if referrer and referrer.phone == profile.phone:
        raise UnprocessableError(
            ErrorCode.REFERRAL_CODE_OWN, f"Referral code '{referral_code}' is the profile's own."
        )
    # Only an onboarded parent has `consented_at`.
    if referrer is None or referrer.consented_at is None:
        raise UnprocessableError(
            ErrorCode.REFERRAL_CODE_UNKNOWN, f"Referral code '{referral_code}' does not exist."
        )
    if has_rejoined(profile):
        raise UnprocessableError(
            ErrorCode.REFERRAL_AFTER_REJOINING,
            "The phone belonged to a deleted account and cannot be referred.",
        )
    profile.referred_by = referrer.id


def grant_referral_reward(friend: Profile) -> None:
    """Reward `friend` and their referrer, once. The caller has locked both profiles."""
    if friend.referred_by is None or friend.referral_rewarded_at:
        return
    friend.referral_rewarded_at = get_now()
    referrer = db.session.get_one(Profile, friend.referred_by)
    for profile in (friend, referrer):
        if profile.active:
            change_balance(profile, Currency.GEM, REFERRAL_GEMS, RewardReason.REFERRAL, friend.id)
            change_balance(profile, Currency.COIN, REFERRAL_COINS, RewardReason.REFERRAL, friend.id)


def select_friends(referrer_id: UUID) -> Select[Profile]:
    return select(Profile).where(Profile.referred_by == referrer_id, Profile.active)


def list_friends(referrer_id: UUID, cursor: UUID | None) -> Page[Profile]:
    return fetch_page(Profile, select_friends(referrer_id), cursor)


def get_friend_names(friend_ids: Iterable[UUID], *, referrer_id: UUID) -> dict[UUID, str]:
    friends = db.session.scalars(select_friends(referrer_id).where(Profile.id.in_(friend_ids)))
    return {friend.id: friend.first_name for friend in friends}
