import traceback

import httpx
import pytest

from dev.processes import find_free_port
from potli.adapters.url_template_sms import UrlTemplateSmsSender
from potli.core.protocols import SmsError
from tests.adapters.sockets import listen_without_responding

PHONE = "+919845012345"
CODE = "482913"
PASSWORD = "kannel-password"
PATH = "/cgi-bin/sendsms"
PATH_TEMPLATE = PATH + "?username=potli&password=" + PASSWORD + "&to={phone}&text={text}"


@pytest.fixture
def sender(httpserver):
    return UrlTemplateSmsSender(httpserver.url_for(PATH_TEMPLATE))


@pytest.mark.parametrize("text", ["482913 is your code", "a&to=1 + 50% #/?", "{phone}", "₹ ಪೊಟ್ಲಿ"])
def test_phone_and_text_arrive_unchanged(sender, httpserver, text):
    httpserver.expect_request(PATH, "GET").respond_with_data("0: Accepted for delivery", 202)

    sender.send_sms(PHONE, text)

    ((request, _response),) = httpserver.log
    assert list(request.args.items(multi=True)) == [
        ("username", "potli"),
        ("password", PASSWORD),
        ("to", PHONE),
        ("text", text),
    ]


def test_phone_digits_omits_the_plus_sign(httpserver):
    httpserver.expect_request("/send").respond_with_data("OK")
    sender = UrlTemplateSmsSender(httpserver.url_for("/send?mobile={phone_digits}&message={text}"))

    sender.send_sms(PHONE, CODE)

    ((request, _response),) = httpserver.log
    assert request.args["mobile"] == "919845012345"


@pytest.mark.parametrize("status", [302, 400, 403, 404, 500, 503])
def test_status_other_than_2xx_raises(sender, httpserver, status):
    httpserver.expect_request(PATH).respond_with_data("Refused", status)

    with pytest.raises(SmsError, match=f"HTTP {status}"):
        sender.send_sms(PHONE, CODE)


def test_traceback_omits_a_response_that_repeats_the_request(sender, httpserver):
    httpserver.expect_request(PATH).respond_with_data(f"{PASSWORD} {PHONE} {CODE}", 400)

    with pytest.raises(SmsError) as error_info:
        sender.send_sms(PHONE, CODE)

    output = "".join(traceback.format_exception(error_info.value))
    assert [value for value in (PASSWORD, PHONE[3:], CODE) if value in output] == []


@pytest.fixture
def connection_error():
    sender = UrlTemplateSmsSender(f"http://127.0.0.1:{find_free_port()}{PATH_TEMPLATE}")
    with pytest.raises(SmsError) as error_info:
        sender.send_sms(PHONE, CODE)
    return error_info.value


def test_connection_error_omits_the_url(connection_error):
    assert connection_error.message == "The request to the SMS provider failed with ConnectError."


def test_connection_error_has_no_chained_exception(connection_error):
    assert connection_error.__context__ is None


def test_unresponsive_server_times_out():
    with listen_without_responding() as port:
        sender = UrlTemplateSmsSender(
            f"http://127.0.0.1:{port}{PATH_TEMPLATE}", timeout=httpx.Timeout(5, read=0.05)
        )

        with pytest.raises(SmsError, match="ReadTimeout"):
            sender.send_sms(PHONE, CODE)
