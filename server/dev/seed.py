"""The sample shop: catalogue, service areas, slots, offers and gifts."""

from datetime import time, timedelta
from pathlib import Path

from sqlalchemy import select, update

from dev.seed_accounts import seed_accounts
from potli.accounts.models import Profile
from potli.addresses.service_areas import add_service_area
from potli.bookings.reservations import RESERVED_UNITS
from potli.catalog.models import Piece
from potli.catalog.transfer.importing import import_catalog
from potli.core.clock import get_today
from potli.core.database import db
from potli.core.images import store_image
from potli.offers.models import Offer, OfferKind
from potli.rewards.models import Gift
from potli.slots.schedule import set_template

CATALOG_DIRECTORY = Path(__file__).parent / "sample-catalog"
GIFT_DIRECTORY = Path(__file__).parent / "sample-gifts"

PINCODES = range(560001, 560101)
SLOT_START_HOURS = (10, 12, 14, 16, 18)
SLOT_CAPACITY = 4
OFFERS = [
    ("PARTY15", OfferKind.PARTY_BOOKING, 15, 50_000),
    ("HOME5", OfferKind.DELIVERY, 5, 20_000),
]
GIFTS = [
    ("Crayon set", "gift-crayons.webp", 10),
    ("Storybook", "gift-storybook.webp", 20),
    ("Water bottle", "gift-water-bottle.webp", 30),
    ("Soft toy", "gift-soft-toy.webp", 50),
]


def is_seeded() -> bool:
    return db.session.scalar(select(Profile.id).limit(1)) is not None


def seed_database(supply_factor: int) -> None:
    """Seed in one transaction, so that an interrupted run leaves nothing behind."""
    import_catalog(
        CATALOG_DIRECTORY / "catalog.csv",
        images_directory=CATALOG_DIRECTORY / "images",
        reserved_units=RESERVED_UNITS,
    )
    db.session.execute(update(Piece).values(stock=Piece.stock * supply_factor))

    for pincode in PINCODES:
        add_service_area(str(pincode))
    for hour in SLOT_START_HOURS:
        set_template(time(hour), time(hour + 2), capacity=SLOT_CAPACITY * supply_factor)
    valid_to = get_today() + timedelta(days=365)
    db.session.add_all(
        Offer(code=code, kind=kind, percent=percent, max_off_paise=max_off_paise, valid_to=valid_to)
        for code, kind, percent, max_off_paise in OFFERS
    )
    db.session.add_all(
        Gift(
            title=title, image=store_image(GIFT_DIRECTORY / file_name), gem_cost=gem_cost, stock=25
        )
        for title, file_name, gem_cost in GIFTS
    )
    seed_accounts()
    db.session.commit()
