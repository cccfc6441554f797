"""Every group of routes, and the endpoints that need no token."""

from potli.accounts.routes import blueprint as accounts
from potli.addresses.routes import blueprint as addresses
from potli.bag.routes import blueprint as bag
from potli.bookings.event_routes import blueprint as booking_events
from potli.bookings.routes import blueprint as bookings
from potli.catalog.media_routes import blueprint as media
from potli.catalog.routes import blueprint as catalog
from potli.children.routes import blueprint as children
from potli.core.health_routes import blueprint as health
from potli.deletion.routes import blueprint as deletion
from potli.fit_feedback.routes import blueprint as fit_feedback
from potli.invoices.routes import blueprint as invoices
from potli.offers.routes import blueprint as offers
from potli.payments.routes import blueprint as payments
from potli.payments.webhook_routes import blueprint as webhooks
from potli.referrals.routes import blueprint as referrals
from potli.rewards.routes import blueprint as rewards
from potli.riders.routes import blueprint as riders
from potli.slots.routes import blueprint as slots
from potli.support.routes import blueprint as support

BLUEPRINTS = [
    accounts,
    addresses,
    bag,
    booking_events,
    bookings,
    catalog,
    children,
    deletion,
    fit_feedback,
    health,
    invoices,
    media,
    offers,
    payments,
    referrals,
    rewards,
    riders,
    slots,
    support,
    webhooks,
]

PUBLIC_ENDPOINTS = {
    "accounts.request_code",
    "accounts.verify_code",
    "health.get_health",
    "media.get_image",
    "webhooks.receive_payment_event",
}

# The busiest endpoints. They run without a transaction, so they must neither write nor lock.
READ_ONLY_ENDPOINTS = {"catalog.get_look", "catalog.list_looks"}
