"""The fields that Potli reads from Hyperswitch's API v1."""

from pydantic import AwareDatetime, BaseModel, ConfigDict


class HyperswitchModel(BaseModel):
    # A response holds the payer's details and a client secret.
    model_config = ConfigDict(hide_input_in_errors=True)


class ErrorDetail(HyperswitchModel):
    code: str


class ResponseBody(HyperswitchModel):
    error: ErrorDetail | None = None


class PaymentLink(HyperswitchModel):
    link: str


class Checkout(HyperswitchModel):
    payment_link: PaymentLink


class Payment(HyperswitchModel):
    status: str
    currency: str
    amount_received: int | None = None
    expires_on: AwareDatetime | None = None


class Refund(HyperswitchModel):
    status: str


class EventObject(HyperswitchModel):
    payment_id: str | None = None


class EventContent(HyperswitchModel):
    type: str
    object: EventObject


class Event(HyperswitchModel):
    content: EventContent
