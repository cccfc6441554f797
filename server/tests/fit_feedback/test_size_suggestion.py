import pytest

from tests.factories import insert_child
from tests.fit_feedback.trials import insert_returned_items, set_feedback

TWICE_TOO_SMALL = ["too_small", "too_small"]


@pytest.fixture
def record_trial(parent, parent_client):
    """Return a function that inserts a trial with one returned piece for each reason."""

    def record_reasons(child, size_code, reasons):
        items = insert_returned_items(
            parent, child=child, size_code=size_code, item_count=len(reasons)
        )
        for item, reason in zip(items, reasons, strict=True):
            assert set_feedback(parent_client, item, reason).status_code == 200

    return record_reasons


def list_suggestions(client, child):
    return client.get(f"/children/{child.id}/size-suggestion").json["items"]


@pytest.mark.parametrize(
    ("size_code", "reason", "expected_size", "is_shoe_size"),
    [
        ("3-4Y", "too_small", "4-5Y", False),
        ("3-4Y", "too_large", "2-3Y", False),
        ("EU26", "too_small", "EU27", True),
    ],
)
def test_two_marks_in_one_direction_suggest_adjacent_size(
    parent_client, child, record_trial, size_code, reason, expected_size, is_shoe_size
):
    record_trial(child, size_code, [reason, reason])

    assert list_suggestions(parent_client, child) == [
        {
            "current_size": size_code,
            "suggested_size": expected_size,
            "is_shoe_size": is_shoe_size,
            "reason": reason,
            "mark_count": 2,
        }
    ]


@pytest.mark.parametrize(
    "reasons",
    [
        pytest.param(["too_small"], id="one mark"),
        pytest.param(["too_small", "disliked"], id="one size mark"),
        pytest.param(["disliked", "disliked"], id="no size mark"),
        pytest.param(["too_small", "too_small", "too_large"], id="both directions"),
    ],
)
def test_inconclusive_marks_suggest_nothing(parent_client, child, record_trial, reasons):
    record_trial(child, "3-4Y", reasons)

    assert list_suggestions(parent_client, child) == []


def test_disliked_piece_does_not_prevent_suggestion(parent_client, child, record_trial):
    record_trial(child, "3-4Y", [*TWICE_TOO_SMALL, "disliked"])

    assert list_suggestions(parent_client, child)[0]["suggested_size"] == "4-5Y"


def test_marks_add_up_across_trials(parent_client, child, record_trial):
    record_trial(child, "3-4Y", ["too_small"])
    record_trial(child, "3-4Y", ["too_small"])

    assert list_suggestions(parent_client, child)[0]["mark_count"] == 2


def test_marks_of_sibling_are_ignored(parent, parent_client, child, record_trial):
    record_trial(insert_child(parent=parent), "3-4Y", TWICE_TOO_SMALL)

    assert list_suggestions(parent_client, child) == []


def test_clothing_suggestion_precedes_shoe_suggestion(parent_client, child, record_trial):
    record_trial(child, "EU26", TWICE_TOO_SMALL)
    record_trial(child, "3-4Y", TWICE_TOO_SMALL)

    suggestions = list_suggestions(parent_client, child)

    assert [suggestion["suggested_size"] for suggestion in suggestions] == ["4-5Y", "EU27"]


@pytest.mark.parametrize(("size_code", "reason"), [("0-3M", "too_large"), ("12-13Y", "too_small")])
def test_no_size_is_suggested_beyond_range(parent_client, child, record_trial, size_code, reason):
    child.size_code = size_code
    record_trial(child, size_code, [reason, reason])

    assert list_suggestions(parent_client, child) == []


def test_suggestion_does_not_change_child(parent_client, child, record_trial):
    record_trial(child, "3-4Y", TWICE_TOO_SMALL)

    list_suggestions(parent_client, child)

    assert child.size_code == "3-4Y"


def test_marks_on_previous_size_are_ignored(parent_client, child, record_trial):
    record_trial(child, "3-4Y", TWICE_TOO_SMALL)
    child.size_code = "4-5Y"

    assert list_suggestions(parent_client, child) == []
