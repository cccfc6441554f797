from potli.addresses.models import AddressSnapshot


def format_address(address: AddressSnapshot) -> str:
    parts = [address["line1"], address["landmark"], address["area"], address["pincode"]]
    return ", ".join(part for part in parts if part)
