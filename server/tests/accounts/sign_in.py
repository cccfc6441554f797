"""The requests of the sign-in flow."""

from potli.core.protocols import get_adapters

PHONE = "+919876543210"


def request_code(client, phone=PHONE, **options):
    return client.post("/auth/request-code", json={"phone": phone}, **options)


def verify_code(client, code, phone=PHONE):
    return client.post("/auth/verify", json={"phone": phone, "code": code})


def receive_code(client, phone=PHONE):
    """Request a code and return it, as read from the SMS."""
    assert request_code(client, phone).status_code == 200
    return read_newest_code(phone)


def read_newest_code(phone):
    return get_adapters().sms_sender.find_newest_text(phone).split()[0]


def build_wrong_code(code):
    return "111111" if code == "000000" else "000000"


def submit_wrong_codes(client, correct_code, attempt_count):
    for _ in range(attempt_count):
        verify_code(client, build_wrong_code(correct_code))


def sign_in(client, phone=PHONE):
    """Make `client` send a new session's token, and return the profile."""
    session = verify_code(client, receive_code(client, phone), phone).json
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {session['token']}"
    return session["profile"]


def complete_onboarding(client, **overrides):
    body = {"name": "Meera Rao", "has_consented": True} | overrides
    return client.post("/me/onboarding", json=body)
