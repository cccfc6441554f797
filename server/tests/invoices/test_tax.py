import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from potli.bookings.pricing import calculate_discount, count_usable_coins, subtract_coins
from potli.invoices.service import get_booking_invoice
from potli.invoices.tax import calculate_line_tax, calculate_net_amounts
from tests.factories import insert_paid_booking, insert_parent, insert_piece

without_time_limits = settings(deadline=None, suppress_health_check=[HealthCheck.too_slow])


@st.composite
def generate_sale(draw):
    """Return the prices of kept pieces, and their total after any offer and coin balance."""
    prices = draw(st.lists(st.integers(100, 10_000_000), min_size=1, max_size=15))
    percent = draw(st.integers(0, 100))
    max_off_paise = draw(st.integers(0, 200_000_000))
    coin_balance = draw(st.integers(0, 2_000_000))
    amount_paise = sum(prices) - calculate_discount(sum(prices), percent, max_off_paise)
    return prices, subtract_coins(amount_paise, count_usable_coins(amount_paise, coin_balance))


@pytest.mark.parametrize(
    ("prices", "coins", "total_paise", "taxable_paise", "half_tax_paise"),
    [
        ([89_900, 120_000], 0, 209_900, 199_906, 4_997),
        ([89_900, 120_000], 150, 194_900, 185_618, 4_641),
        ([262_500], 0, 262_500, 250_000, 6_250),
        ([269_900], 0, 269_900, 228_728, 20_586),
        ([269_900], 100, 259_900, 247_524, 6_188),
    ],
)
def test_invoice_has_the_expected_tax(prices, coins, total_paise, taxable_paise, half_tax_paise):
    booking = insert_paid_booking(
        parent=insert_parent(coins=coins),
        pieces=[insert_piece(price_paise=price) for price in prices],
        use_coins=True,
    )

    invoice = get_booking_invoice(booking.id)

    assert invoice.total_paise == total_paise
    assert sum(line.taxable_paise for line in invoice.lines) == taxable_paise
    assert sum(line.cgst_paise for line in invoice.lines) == half_tax_paise
    assert sum(line.sgst_paise for line in invoice.lines) == half_tax_paise


@pytest.mark.parametrize(("net_paise", "expected"), [(262_500, 5), (262_501, 18)])
def test_rate_changes_above_2625_rupees(net_paise, expected):
    assert calculate_line_tax(net_paise).percent == expected


def test_half_a_paisa_of_tax_rounds_up():
    assert calculate_line_tax(105).cgst_paise == 3


def test_indivisible_paisa_is_taken_from_the_line_with_the_largest_remainder():
    assert calculate_net_amounts([100, 200], total_paise=299) == [100, 199]


@without_time_limits
@given(generate_sale())
def test_total_is_at_least_one_rupee(sale):
    _prices, total_paise = sale

    assert total_paise >= 100


@without_time_limits
@given(generate_sale())
def test_lines_add_up_to_the_total(sale):
    prices, total_paise = sale

    taxes = [calculate_line_tax(net) for net in calculate_net_amounts(prices, total_paise)]

    assert sum(tax.taxable_paise + tax.cgst_paise + tax.sgst_paise for tax in taxes) == total_paise


@without_time_limits
@given(generate_sale())
def test_net_amount_is_between_zero_and_the_price(sale):
    prices, total_paise = sale

    net_amounts = calculate_net_amounts(prices, total_paise)

    assert all(0 <= net <= price for net, price in zip(net_amounts, prices, strict=True))
