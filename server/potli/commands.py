"""The `flask` command groups that operators use."""

from potli.addresses.commands import commands as area_commands
from potli.bookings.commands import commands as booking_commands
from potli.riders.commands import commands as rider_commands
from potli.slots.commands import commands as slot_commands

COMMAND_GROUPS = [
    area_commands,
    booking_commands,
    rider_commands,
    slot_commands,
]
