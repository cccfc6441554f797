"""The `flask` command groups that operators use."""

from potli.addresses.commands import commands as areas
from potli.bookings.commands import commands as bookings
from potli.catalog.commands import commands as catalog
from potli.invoices.commands import commands as invoices
from potli.offers.commands import commands as offers
from potli.payments.commands import commands as refunds
from potli.rewards.commands import commands as gifts
from potli.riders.commands import commands as riders
from potli.slots.commands import commands as slots
from potli.support.commands import commands as support

COMMAND_GROUPS = [
    areas,
    bookings,
    catalog,
    gifts,
    invoices,
    offers,
    refunds,
    riders,
    slots,
    support,
]
