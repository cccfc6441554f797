from functools import partial

from flask import Blueprint

from potli.accounts.authentication import get_current_profile_id, require_parent
from potli.core.after_commit import run_after_commit
from potli.core.config import get_settings
from potli.core.jobs import enqueue_task
from potli.core.routing import api_route
from potli.core.schemas import PageQuery
from potli.referrals.service import REFERRAL_COINS, REFERRAL_GEMS
from potli.support import service
from potli.support.schemas import (
    HelpMessageListResponse,
    HelpMessageRequest,
    HelpMessageResponse,
    ShopResponse,
)
from potli.support.tasks import send_help_messages

blueprint = Blueprint("support", __name__)
blueprint.before_request(require_parent)


@blueprint.get("/shop")
@api_route
def get_shop() -> ShopResponse:
    """Return the facts about the shop that the app's text quotes."""
    settings = get_settings()
    return ShopResponse(
        city_name=settings.city_name,
        support_email=settings.support_email,
        referral_coins=REFERRAL_COINS,
        referral_gems=REFERRAL_GEMS,
    )


@blueprint.get("/help/messages")
@api_route
def list_help_messages(query: PageQuery) -> HelpMessageListResponse:
    page = service.list_messages(get_current_profile_id(), query.cursor)
    return HelpMessageListResponse.model_validate(page)


@blueprint.post("/help/messages")
@api_route
def create_help_message(json: HelpMessageRequest) -> HelpMessageResponse:
    message = service.create_message(
        profile_id=get_current_profile_id(), body=json.body, booking_id=json.booking_id
    )
    run_after_commit(partial(enqueue_task, send_help_messages.name))
    return HelpMessageResponse.model_validate(message)
