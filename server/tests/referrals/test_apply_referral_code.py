import pytest

from tests.accounts.sign_in import complete_onboarding, sign_in
from tests.clients import create_client
from tests.factories import insert_parent
from tests.responses import get_error

UNKNOWN_CODE = (422, "referral_code_unknown")


@pytest.fixture
def parent():
    return insert_parent(name="", consented_at=None)


@pytest.fixture
def referrer():
    return insert_parent(referral_code="P0T1K7M2")


@pytest.mark.parametrize("code", ["P0T1K7M2", " p0t1-k7m2 ", "P0T1 K7M2", "POTIK7M2", "potlk7m2"])
def test_code_is_normalized(parent, parent_client, referrer, code):
    complete_onboarding(parent_client, referral_code=code)

    assert parent.referred_by == referrer.id


@pytest.mark.parametrize("code", [None, "", "  "])
def test_code_is_optional(parent_client, code):
    assert complete_onboarding(parent_client, referral_code=code).json["is_onboarded"] is True


@pytest.mark.parametrize("code", ["P0T1K7M3", "P0T1", "--"])
def test_unknown_code_is_refused(parent_client, referrer, code):
    assert get_error(complete_onboarding(parent_client, referral_code=code)) == UNKNOWN_CODE


def test_code_can_be_corrected_after_refusal(parent, parent_client, referrer):
    complete_onboarding(parent_client, referral_code="P0T1K7M3")

    complete_onboarding(parent_client, referral_code=referrer.referral_code)

    assert parent.referred_by == referrer.id


def test_own_code_is_refused(parent, parent_client):
    response = complete_onboarding(parent_client, referral_code=parent.referral_code)

    assert get_error(response) == (422, "referral_code_own")


def test_code_of_rider_is_refused(parent_client, rider):
    response = complete_onboarding(parent_client, referral_code=rider.referral_code)

    assert get_error(response) == UNKNOWN_CODE


def test_code_of_deleted_account_is_refused(parent_client, referrer):
    code = referrer.referral_code
    create_client(referrer).post("/me/delete")

    assert get_error(complete_onboarding(parent_client, referral_code=code)) == UNKNOWN_CODE


def test_code_is_ignored_after_onboarding(parent, parent_client, referrer):
    complete_onboarding(parent_client)

    complete_onboarding(parent_client, referral_code=referrer.referral_code)

    assert parent.referred_by is None


def test_rejoined_phone_cannot_be_referred(parent, parent_client, referrer):
    phone = parent.phone
    parent_client.post("/me/delete")
    sign_in(parent_client, phone)

    response = complete_onboarding(parent_client, referral_code=referrer.referral_code)

    assert get_error(response) == (422, "referral_after_rejoining")
