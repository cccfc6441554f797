"""Sends an SMS with one GET request, as Kannel and most providers accept it."""

import re
from urllib.parse import quote

import httpx

from potli.adapters.transport import TIMEOUT, send_request
from potli.core.protocols import SmsError

PLACEHOLDER_PATTERN = re.compile(r"\{(\w*)\}")


class UrlTemplateSmsSender:
    def __init__(self, url_template: str, timeout: httpx.Timeout = TIMEOUT) -> None:
        self.url_template = url_template
        self.client = httpx.Client(timeout=timeout)

    def send_sms(self, phone: str, text: str) -> None:
        values = {"phone": phone, "phone_digits": phone.removeprefix("+"), "text": text}
        url = PLACEHOLDER_PATTERN.sub(
            lambda match: quote(values[match[1]], safe=""), self.url_template
        )
        request = self.client.build_request("GET", url)
        response = send_request(
            self.client, request, service_name="the SMS provider", error_class=SmsError
        )
        if not response.is_success:
            # The body is omitted, because a provider can repeat the request in it.
            raise SmsError(f"The SMS provider responded with HTTP {response.status_code}.")
