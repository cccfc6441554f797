import pytest

from potli.invoices.formatting import format_amount, format_amount_in_words


@pytest.mark.parametrize(
    ("amount_paise", "expected"),
    [
        (0, "0.00"),
        (105, "1.05"),
        (99_900, "999.00"),
        (100_000, "1,000.00"),
        (12_345_650, "1,23,456.50"),
        (1_234_567_800, "1,23,45,678.00"),
    ],
)
def test_amount_has_indian_digit_grouping(amount_paise, expected):
    assert format_amount(amount_paise) == expected


@pytest.mark.parametrize(
    ("amount_paise", "expected"),
    [
        (150, "Rupees One and Paise Fifty Only"),
        (1_900, "Rupees Nineteen Only"),
        (209_900, "Rupees Two Thousand Ninety Nine Only"),
        (10_000_000, "Rupees One Lakh Only"),
        (12_345_600, "Rupees One Lakh Twenty Three Thousand Four Hundred Fifty Six Only"),
    ],
)
def test_amount_in_words_uses_indian_scales(amount_paise, expected):
    assert format_amount_in_words(amount_paise) == expected
