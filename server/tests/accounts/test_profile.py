import pytest

from tests.accounts.sign_in import complete_onboarding
from tests.factories import insert_parent
from tests.responses import get_field_errors


@pytest.fixture
def parent():
    return insert_parent(name="", consented_at=None)


def test_onboarding_stores_name_and_consent(parent_client):
    complete_onboarding(parent_client, name="Meera Rao")

    profile = parent_client.get("/me").json
    assert (profile["name"], profile["is_onboarded"]) == ("Meera Rao", True)


@pytest.mark.parametrize("has_consented", [False, None, "no"])
def test_onboarding_requires_consent(parent_client, has_consented):
    response = complete_onboarding(parent_client, has_consented=has_consented)

    assert get_field_errors(response).keys() == {"has_consented"}


def test_repeated_onboarding_changes_nothing(parent_client):
    first_response = complete_onboarding(parent_client, name="Meera Rao")

    assert complete_onboarding(parent_client, name="Other Name").json == first_response.json


def test_rename_stores_normalized_name(parent_client):
    parent_client.patch("/me", json={"name": "  मीरा   राव\n"})

    assert parent_client.get("/me").json["name"] == "मीरा राव"


@pytest.mark.parametrize(
    ("name", "expected_code"), [("  ", "string_too_short"), ("a" * 61, "string_too_long")]
)
def test_rename_refuses_invalid_length(parent_client, name, expected_code):
    response = parent_client.patch("/me", json={"name": name})

    assert get_field_errors(response) == {"name": expected_code}


def test_rename_ignores_other_fields(parent_client):
    profile = parent_client.patch("/me", json={"name": "Meera", "role": "rider", "coins": 9}).json

    assert (profile["role"], profile["coins"]) == ("parent", 0)


def test_profile_response_is_not_cacheable(parent_client):
    assert parent_client.get("/me").headers["Cache-Control"] == "no-store"
