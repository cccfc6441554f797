import pytest

from tests.factories import insert_child, insert_parent
from tests.responses import get_error, get_field_errors, get_item_values

pytestmark = pytest.mark.usefixtures("fixed_date")

CHILD = {
    "name": "Anaya",
    "dob": "2022-06-15",
    "gender": "girl",
    "size_code": "3-4Y",
    "shoe_size": "EU26",
}


def create_child(client, **overrides):
    return client.post("/children", json=CHILD | overrides)


def test_created_child_is_listed(parent_client):
    child_id = create_child(parent_client).json["id"]

    items = parent_client.get("/children").json["items"]
    assert items == [CHILD | {"id": child_id, "age_months": 43}]


def test_children_are_listed_in_creation_order(parent_client):
    names = ["Zoya", "Anaya", "Kabir", "Anaya", "Dev", "Ira"]
    for name in names:
        create_child(parent_client, name=name)

    assert get_item_values(parent_client.get("/children"), "name") == names


def test_list_omits_children_of_other_parents(parent_client):
    insert_child(parent=insert_parent())

    assert parent_client.get("/children").json["items"] == []


def test_creation_requires_consent(parent, parent_client):
    parent.consented_at = None

    assert get_error(create_child(parent_client)) == (403, "consent_required")


def test_update_replaces_every_field(parent, parent_client):
    child = insert_child(parent=parent, name="Dev", gender="boy", size_code="5-6Y", age_months=60)

    parent_client.put(f"/children/{child.id}", json=CHILD)

    items = parent_client.get("/children").json["items"]
    assert items == [CHILD | {"id": str(child.id), "age_months": 43}]


def test_update_clears_shoe_size(parent, parent_client):
    child = insert_child(parent=parent, shoe_size="EU26")

    parent_client.put(f"/children/{child.id}", json=CHILD | {"shoe_size": None})

    assert child.shoe_size is None


@pytest.mark.parametrize(
    "name",
    [
        "A",
        "a" * 40,
        "अ" * 40,
        "अनन्या",
        "ಆರಾಧ್ಯ",
        "தமிழ்ச்செல்வி",
        "عائشہ",
        "D'Souza-Rao",
        "Ira 🦋",
        "<b>Ira</b>",
        pytest.param("ಕಿರಣ್\u200c", id="zero-width non-joiner"),
    ],
)
def test_name_is_stored_unchanged(parent_client, name):
    assert create_child(parent_client, name=name).json["name"] == name


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        pytest.param("  Anaya \u00a0Nair\n", "Anaya Nair", id="whitespace"),
        pytest.param("Zoe\u0308", "Zoë", id="combining mark"),
        pytest.param("\ufeff\u202aAnaya\u200b\u202c", "Anaya", id="invisible characters"),
        pytest.param(f" {'a' * 40} ", "a" * 40, id="padding at the length limit"),
    ],
)
def test_name_is_normalized(parent_client, name, expected_name):
    assert create_child(parent_client, name=name).json["name"] == expected_name


@pytest.mark.parametrize(
    ("name", "expected_code"),
    [
        ("", "string_too_short"),
        ("   ", "string_too_short"),
        ("\u200b", "string_too_short"),
        ("a" * 41, "string_too_long"),
    ],
)
def test_name_of_invalid_length_is_refused(parent_client, name, expected_code):
    assert get_field_errors(create_child(parent_client, name=name)) == {"name": expected_code}


@pytest.mark.parametrize("dob", ["2026-01-15", "2024-02-29", "2008-01-16"])
def test_dob_from_today_to_age_17_is_accepted(parent_client, dob):
    assert create_child(parent_client, dob=dob).json["dob"] == dob


@pytest.mark.parametrize(
    ("dob", "expected_code"),
    [("2026-01-16", "dob_in_future"), ("2008-01-15", "dob_too_old"), ("0001-01-01", "dob_too_old")],
)
def test_dob_out_of_range_is_refused(parent_client, dob, expected_code):
    assert get_field_errors(create_child(parent_client, dob=dob)) == {"dob": expected_code}


@pytest.mark.parametrize(
    "dob",
    ["2023-02-29", "2023-04-31", "2023-13-01", "0000-01-01", "15/06/2022", "", 1655251200, None],
)
def test_impossible_dob_is_refused(parent_client, dob):
    assert get_field_errors(create_child(parent_client, dob=dob)).keys() == {"dob"}


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("gender", "any"),
        ("size_code", "13-14Y"),
        ("size_code", "EU26"),
        ("size_code", "3-4Y\n"),
        ("shoe_size", "EU39"),
        ("shoe_size", "3-4Y"),
    ],
)
def test_value_outside_its_list_is_refused(parent_client, field, value):
    assert get_field_errors(create_child(parent_client, **{field: value})).keys() == {field}


def test_retry_with_the_same_key_saves_one_child(parent_client):
    for _ in range(2):
        parent_client.post("/children", json=CHILD, headers={"Idempotency-Key": "key"})

    assert len(parent_client.get("/children").json["items"]) == 1
