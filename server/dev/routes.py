"""Stand-ins for the phone's SMS inbox, the gateway's checkout page and earned coins."""

from uuid import UUID, uuid4

import click
from flask import Blueprint, abort, render_template
from pydantic import BaseModel

from dev.fake_gateway import FakeGateway
from dev.fake_sms import FakeSmsSender
from potli.accounts.schemas import Phone
from potli.accounts.service import lock_profile
from potli.core.config import get_settings
from potli.core.database import db
from potli.core.protocols import GatewayPaymentStatus
from potli.core.routing import api_route
from potli.payments.attempts import find_attempt_by_order_id
from potli.payments.reconciliation import sync_attempt
from potli.rewards.ledger import change_balance
from potli.rewards.models import Currency, RewardReason

blueprint = Blueprint("dev", __name__, url_prefix="/dev", template_folder="templates")

PUBLIC_ENDPOINTS = {"dev.get_newest_sms", "dev.show_checkout", "dev.set_order_status"}


class SmsQuery(BaseModel):
    phone: Phone


class SmsResponse(BaseModel):
    text: str


class OrderStatusRequest(BaseModel):
    status: GatewayPaymentStatus
    # False simulates a lost webhook: the server learns the result only when it asks.
    notify_server: bool = True


@blueprint.get("/sms")
@api_route
def get_newest_sms(query: SmsQuery) -> SmsResponse:
    sms_sender = FakeSmsSender(get_settings().storage_directory)
    return SmsResponse(text=sms_sender.find_newest_text(query.phone) or abort(404))


@blueprint.get("/gateway/orders/<uuid:order_id>")
def show_checkout(order_id: UUID) -> str:
    gateway = FakeGateway(get_settings().storage_directory)
    return render_template("checkout.html", order=gateway.find_order(str(order_id)) or abort(404))


@blueprint.post("/gateway/orders/<uuid:order_id>")
@api_route
def set_order_status(order_id: UUID, json: OrderStatusRequest) -> None:
    attempt = find_attempt_by_order_id(str(order_id)) or abort(404)
    FakeGateway(get_settings().storage_directory).update_order(str(order_id), status=json.status)
    if json.notify_server:
        sync_attempt(attempt)


@blueprint.cli.command("grant-coins")
@click.argument("profile_id", type=click.UUID)
@click.argument("coin_count", type=click.IntRange(min=1))
def grant_coins(profile_id: UUID, coin_count: int) -> None:
    """Credit a parent with coins, as a referral would."""
    profile = lock_profile(profile_id)
    change_balance(profile, Currency.COIN, coin_count, RewardReason.REFERRAL, ref_id=uuid4())
    db.session.commit()
