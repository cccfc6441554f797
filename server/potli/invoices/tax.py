"""GST on prices that include it."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal

LOW_RATE_PERCENT = 5
HIGH_RATE_PERCENT = 18
# 2,500 rupees before tax.
LOW_RATE_MAX_NET_PAISE = 262_500


@dataclass(frozen=True)
class LineTax:
    percent: int
    taxable_paise: int
    cgst_paise: int
    sgst_paise: int


def calculate_line_tax(net_paise: int) -> LineTax:
    percent = LOW_RATE_PERCENT if net_paise <= LOW_RATE_MAX_NET_PAISE else HIGH_RATE_PERCENT
    exact_half_tax = Decimal(net_paise * percent) / (2 * (100 + percent))
    half_tax_paise = int(exact_half_tax.to_integral_value(ROUND_HALF_UP))
    return LineTax(
        percent=percent,
        taxable_paise=net_paise - 2 * half_tax_paise,
        cgst_paise=half_tax_paise,
        sgst_paise=half_tax_paise,
    )


def calculate_net_amounts(prices_paise: Sequence[int], total_paise: int) -> list[int]:
    """Reduce the prices in proportion, by largest remainder, so that they sum to `total_paise`."""
    subtotal_paise = sum(prices_paise)
    reduction_paise = subtotal_paise - total_paise
    shares = [price * reduction_paise // subtotal_paise for price in prices_paise]
    remainders = [price * reduction_paise % subtotal_paise for price in prices_paise]
    indexes_by_remainder = sorted(range(len(shares)), key=lambda index: -remainders[index])
    for index in indexes_by_remainder[: reduction_paise - sum(shares)]:
        shares[index] += 1
    return [price - share for price, share in zip(prices_paise, shares, strict=True)]
