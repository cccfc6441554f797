"""The settings that only production has, and the adapters that they configure."""

from typing import Annotated

from pydantic import AfterValidator, Field, HttpUrl, SecretStr

from potli.adapters.hyperswitch import HyperswitchGateway
from potli.adapters.url_template_sms import PLACEHOLDER_PATTERN, UrlTemplateSmsSender
from potli.core.config import MIN_SECRET_LENGTH, Settings, StrongSecret, check_url
from potli.core.protocols import Adapters


def check_sms_url_template(secret: SecretStr) -> SecretStr:
    template = check_url(secret.get_secret_value())
    if not template.startswith(("http://", "https://")):
        raise ValueError("expected an http or https URL")
    placeholders = set(PLACEHOLDER_PATTERN.findall(template))
    if placeholders not in ({"phone", "text"}, {"phone_digits", "text"}):
        raise ValueError("expected the placeholders {text} and either {phone} or {phone_digits}")
    return secret


class ProductionSettings(Settings):
    hyperswitch_url: HttpUrl
    hyperswitch_api_key: Annotated[SecretStr, Field(min_length=MIN_SECRET_LENGTH)]
    hyperswitch_webhook_key: StrongSecret
    hyperswitch_profile_id: str | None = None

    sms_url_template: Annotated[SecretStr, AfterValidator(check_sms_url_template)]


def create_adapters(settings: ProductionSettings) -> Adapters:
    return Adapters(
        sms_sender=UrlTemplateSmsSender(settings.sms_url_template.get_secret_value()),
        payment_gateway=HyperswitchGateway(
            base_url=str(settings.hyperswitch_url),
            api_key=settings.hyperswitch_api_key.get_secret_value(),
            webhook_key=settings.hyperswitch_webhook_key.get_secret_value(),
            profile_id=settings.hyperswitch_profile_id,
        ),
    )
