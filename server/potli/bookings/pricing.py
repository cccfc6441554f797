"""What kept pieces cost. At least one rupee is always paid."""

COIN_VALUE_PAISE = 100
MIN_TOTAL_PAISE = 100


def calculate_discount(subtotal_paise: int, percent: int, max_off_paise: int) -> int:
    max_reduction_paise = max(subtotal_paise - MIN_TOTAL_PAISE, 0)
    return min(subtotal_paise * percent // 100, max_off_paise, max_reduction_paise)


def count_usable_coins(amount_paise: int, coin_balance: int) -> int:
    return min(coin_balance, (amount_paise - MIN_TOTAL_PAISE) // COIN_VALUE_PAISE)


def subtract_coins(amount_paise: int, coin_count: int) -> int:
    return amount_paise - coin_count * COIN_VALUE_PAISE
