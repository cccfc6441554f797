import phonenumbers
from phonenumbers import NumberParseException, PhoneNumberFormat, PhoneNumberType

INDIA_COUNTRY_CODE = 91
MOBILE_TYPES = (PhoneNumberType.MOBILE, PhoneNumberType.FIXED_LINE_OR_MOBILE)
INVALID_PHONE_MESSAGE = "expected a 10-digit Indian mobile number"


def normalize_phone(text: str) -> str:
    """Return the E.164 form of an Indian mobile number, or raise `ValueError`."""
    # phonenumbers converts letters to the digits of a keypad.
    if any(character.isalpha() for character in text):
        raise ValueError(INVALID_PHONE_MESSAGE)
    try:
        number = phonenumbers.parse(text, "IN")
    except NumberParseException as error:
        raise ValueError(INVALID_PHONE_MESSAGE) from error
    is_mobile = phonenumbers.number_type(number) in MOBILE_TYPES
    if number.country_code != INDIA_COUNTRY_CODE or not is_mobile or number.extension:
        raise ValueError(INVALID_PHONE_MESSAGE)
    return phonenumbers.format_number(number, PhoneNumberFormat.E164)
