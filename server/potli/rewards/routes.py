from uuid import UUID

from flask import Blueprint

from potli.accounts.authentication import (
    get_current_profile,
    get_current_profile_id,
    require_parent,
)
from potli.bookings.queries import get_booking_numbers
from potli.core.routing import api_route
from potli.core.schemas import IdempotencyHeaders, PageQuery
from potli.referrals.service import get_friend_names
from potli.rewards import gifts, ledger
from potli.rewards.schemas import (
    GiftListResponse,
    RedemptionListResponse,
    RedemptionRequest,
    RedemptionResponse,
    RewardEntryResponse,
    RewardsResponse,
)

blueprint = Blueprint("rewards", __name__)
blueprint.before_request(require_parent)


@blueprint.get("/rewards")
@api_route
def list_rewards(query: PageQuery) -> RewardsResponse:
    profile = get_current_profile()
    page = ledger.list_entries(profile.id, query.cursor)
    ref_ids = [entry.ref_id for entry in page.items if entry.ref_id]
    subjects = {
        **get_friend_names(ref_ids, referrer_id=profile.id),
        **get_booking_numbers(ref_ids),
        **gifts.get_gift_titles(ref_ids),
    }
    items = [
        RewardEntryResponse(
            id=entry.id,
            currency=entry.currency,
            delta=entry.delta,
            reason=entry.reason,
            created_at=entry.created_at,
            is_own_first_order=entry.ref_id == profile.id,
            subject=subjects.get(entry.ref_id) if entry.ref_id else None,
        )
        for entry in page.items
    ]
    return RewardsResponse(
        coins=profile.coins, gems=profile.gems, items=items, next_cursor=page.next_cursor
    )


@blueprint.get("/gifts")
@api_route
def list_gifts() -> GiftListResponse:
    return GiftListResponse(items=gifts.list_active_gifts())


@blueprint.post("/gifts/<uuid:gift_id>/redeem")
@api_route
def redeem_gift(
    gift_id: UUID, json: RedemptionRequest, headers: IdempotencyHeaders
) -> RedemptionResponse:
    redemption = gifts.redeem_gift(
        gift_id,
        profile_id=get_current_profile_id(),
        address_id=json.address_id,
        idempotency_key=headers.idempotency_key,
    )
    return RedemptionResponse.model_validate(redemption)


@blueprint.get("/gift-redemptions")
@api_route
def list_redemptions(query: PageQuery) -> RedemptionListResponse:
    page = gifts.list_redemptions(get_current_profile_id(), query.cursor)
    return RedemptionListResponse.model_validate(page)
