import pytest

from potli.bookings.pricing import calculate_discount, count_usable_coins


def test_discount_rounds_down_to_a_paisa():
    assert calculate_discount(89_950, percent=15, max_off_paise=50_000) == 13_492


def test_discount_is_capped_at_the_maximum_of_the_offer():
    assert calculate_discount(500_000, percent=15, max_off_paise=50_000) == 50_000


def test_discount_leaves_one_rupee():
    assert calculate_discount(10_000, percent=100, max_off_paise=50_000) == 9_900


def test_discount_is_zero_when_nothing_is_kept():
    assert calculate_discount(0, percent=15, max_off_paise=50_000) == 0


def test_usable_coins_are_capped_at_the_balance():
    assert count_usable_coins(209_900, coin_balance=150) == 150


@pytest.mark.parametrize(
    ("amount_paise", "expected_coins"), [(89_950, 898), (89_900, 898), (100, 0)]
)
def test_usable_coins_leave_at_least_one_rupee(amount_paise, expected_coins):
    assert count_usable_coins(amount_paise, coin_balance=1000) == expected_coins
