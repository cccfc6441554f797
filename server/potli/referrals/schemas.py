from enum import StrEnum, auto
from uuid import UUID

from potli.accounts.models import Profile
from potli.core.schemas import ResponseModel


class ReferralStatus(StrEnum):
    JOINED = auto()
    REWARDED = auto()


class ReferralResponse(ResponseModel):
    id: UUID
    first_name: str
    status: ReferralStatus


class ReferralListResponse(ResponseModel):
    items: list[ReferralResponse]
    next_cursor: UUID | None


def build_referral_response(friend: Profile) -> ReferralResponse:
    status = ReferralStatus.REWARDED if friend.referral_rewarded_at else ReferralStatus.JOINED
    return ReferralResponse(id=friend.id, first_name=friend.first_name, status=status)
