"""Create the schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None

OCCASION_TITLES = {
    "everyday": "Everyday and play",
    "birthday": "Birthday",
    "partywear": "Partywear",
    "festive": "Festive and ethnic wear",
    "wedding": "Wedding wear",
    "travel": "Travel wear",
    "going_out": "Going out and daycare",
    "footwear": "Shoes and footwear",
}


def upgrade() -> None:
    op.create_table(
        "closed_dates",
        sa.Column("date", sa.Date(), nullable=False),
        sa.PrimaryKeyConstraint("date", name=op.f("pk_closed_dates")),
    )
    op.create_table(
        "deleted_phones",
        sa.Column("phone_hash", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("phone_hash", name=op.f("pk_deleted_phones")),
    )
    op.create_table(
        "gifts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("image", sa.Text(), nullable=False),
        sa.Column("gem_cost", sa.Integer(), nullable=False),
        sa.Column("stock", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.CheckConstraint("gem_cost > 0", name=op.f("ck_gifts_gem_cost_positive")),
        sa.CheckConstraint("stock >= 0", name=op.f("ck_gifts_stock_not_negative")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_gifts")),
        sa.UniqueConstraint("title", name=op.f("uq_gifts_title")),
    )
    op.create_table(
        "invoice_counters",
        sa.Column("financial_year", sa.Text(), nullable=False),
        sa.Column("last_number", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("financial_year", name=op.f("pk_invoice_counters")),
    )
    occasions = op.create_table(
        "occasions",
        sa.Column(
            "id",
            sa.Enum(
                "everyday",
                "birthday",
                "partywear",
                "festive",
                "wedding",
                "travel",
                "going_out",
                "footwear",
                name="occasionid",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("sort", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_occasions")),
    )
    op.create_table(
        "offers",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("party_booking", "delivery", name="offerkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("percent", sa.Integer(), nullable=False),
        sa.Column("max_off_paise", sa.Integer(), nullable=False),
        sa.Column("valid_to", sa.Date(), nullable=False),
        sa.CheckConstraint("max_off_paise > 0", name=op.f("ck_offers_max_off_positive")),
        sa.CheckConstraint("percent BETWEEN 1 AND 100", name=op.f("ck_offers_percent_in_range")),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_offers")),
    )
    op.create_table(
        "profiles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column(
            "role",
            sa.Enum("parent", "rider", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("consented_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("referral_code", sa.Text(), nullable=False),
        sa.Column("referred_by", sa.Uuid(), nullable=True),
        sa.Column("referral_rewarded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("coins", sa.Integer(), nullable=False),
        sa.Column("gems", sa.Integer(), nullable=False),
        sa.Column("bag_version", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("coins >= 0", name=op.f("ck_profiles_coins_not_negative")),
        sa.CheckConstraint("gems >= 0", name=op.f("ck_profiles_gems_not_negative")),
        sa.ForeignKeyConstraint(
            ["referred_by"], ["profiles.id"], name=op.f("fk_profiles_referred_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_profiles")),
        sa.UniqueConstraint("auth_id", name=op.f("uq_profiles_auth_id")),
        sa.UniqueConstraint("phone", name=op.f("uq_profiles_phone")),
        sa.UniqueConstraint("referral_code", name=op.f("uq_profiles_referral_code")),
    )
    op.create_index(op.f("ix_profiles_referred_by"), "profiles", ["referred_by"], unique=False)
    op.create_index(
        "ix_profiles_riders",
        "profiles",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("role = 'rider'"),
    )
    op.create_table(
        "rate_limit_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rate_limit_events")),
    )
    op.create_index(
        op.f("ix_rate_limit_events_key_created_at"),
        "rate_limit_events",
        ["key", "created_at"],
        unique=False,
    )
    op.create_table(
        "service_areas",
        sa.Column("pincode", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("pincode", name=op.f("pk_service_areas")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("phone_hash", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("phone_hash", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "slot_templates",
        sa.Column("start", sa.Time(), nullable=False),
        sa.Column("end", sa.Time(), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.CheckConstraint("capacity > 0", name=op.f("ck_slot_templates_capacity_positive")),
        sa.CheckConstraint('start < "end"', name=op.f("ck_slot_templates_start_before_end")),
        sa.PrimaryKeyConstraint("start", "end", name=op.f("pk_slot_templates")),
    )
    op.create_table(
        "slots",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("start", sa.Time(), nullable=False),
        sa.Column("end", sa.Time(), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.Column("booked", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "booked BETWEEN 0 AND capacity", name=op.f("ck_slots_booked_within_capacity")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_slots")),
        sa.UniqueConstraint("date", "start", "end", name=op.f("uq_slots_date_start_end")),
    )
    op.create_table(
        "addresses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("line1", sa.Text(), nullable=False),
        sa.Column("area", sa.Text(), nullable=False),
        sa.Column("landmark", sa.Text(), nullable=True),
        sa.Column("pincode", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["parent_id"], ["profiles.id"], name=op.f("fk_addresses_parent_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_addresses")),
        sa.UniqueConstraint(
            "parent_id", "idempotency_key", name=op.f("uq_addresses_parent_id_idempotency_key")
        ),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"], ["profiles.id"], name=op.f("fk_auth_sessions_profile_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_profile_id"), "auth_sessions", ["profile_id"], unique=False
    )
    op.create_table(
        "children",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("dob", sa.Date(), nullable=True),
        sa.Column(
            "gender",
            sa.Enum("boy", "girl", name="gender", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("size_code", sa.Text(), nullable=False),
        sa.Column("shoe_size", sa.Text(), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["parent_id"], ["profiles.id"], name=op.f("fk_children_parent_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_children")),
        sa.UniqueConstraint(
            "parent_id", "idempotency_key", name=op.f("uq_children_parent_id_idempotency_key")
        ),
    )
    op.create_table(
        "gift_redemptions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("gift_id", sa.Uuid(), nullable=False),
        sa.Column("gem_cost", sa.Integer(), nullable=False),
        sa.Column("address", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "status",
            sa.Enum("pending", "delivered", name="redemptionstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["gift_id"], ["gifts.id"], name=op.f("fk_gift_redemptions_gift_id")
        ),
        sa.ForeignKeyConstraint(
            ["profile_id"], ["profiles.id"], name=op.f("fk_gift_redemptions_profile_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_gift_redemptions")),
        sa.UniqueConstraint(
            "profile_id",
            "idempotency_key",
            name=op.f("uq_gift_redemptions_profile_id_idempotency_key"),
        ),
    )
    op.create_table(
        "looks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("look_code", sa.Text(), nullable=False),
        sa.Column(
            "occasion_id",
            sa.Enum(
                "everyday",
                "birthday",
                "partywear",
                "festive",
                "wedding",
                "travel",
                "going_out",
                "footwear",
                name="occasionid",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("images", sa.ARRAY(sa.Text(), zero_indexes=True), nullable=False),
        sa.Column("age_min_months", sa.Integer(), nullable=False),
        sa.Column("age_max_months", sa.Integer(), nullable=False),
        sa.Column(
            "gender",
            sa.Enum("boy", "girl", "any", name="lookgender", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "age_min_months BETWEEN 0 AND age_max_months", name=op.f("ck_looks_age_range_ordered")
        ),
        sa.ForeignKeyConstraint(
            ["occasion_id"], ["occasions.id"], name=op.f("fk_looks_occasion_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_looks")),
        sa.UniqueConstraint("look_code", name=op.f("uq_looks_look_code")),
    )
    op.create_index(
        op.f("ix_looks_occasion_id_look_code"), "looks", ["occasion_id", "look_code"], unique=False
    )
    op.create_table(
        "reward_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column(
            "currency",
            sa.Enum("coin", "gem", name="currency", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("delta", sa.Integer(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "referral", "redeem", "gift", name="rewardreason", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("ref_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"], ["profiles.id"], name=op.f("fk_reward_entries_profile_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reward_entries")),
        sa.UniqueConstraint(
            "profile_id",
            "currency",
            "reason",
            "ref_id",
            name=op.f("uq_reward_entries_profile_id_currency_reason_ref_id"),
        ),
    )
    op.create_table(
        "bookings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "booking_number", sa.Integer(), sa.Identity(always=False, start=10001), nullable=False
        ),
        sa.Column("parent_id", sa.Uuid(), nullable=False),
        sa.Column("rider_id", sa.Uuid(), nullable=True),
        sa.Column("slot_id", sa.Uuid(), nullable=False),
        sa.Column("address_id", sa.Uuid(), nullable=True),
        sa.Column(
            "address", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "status",
            sa.Enum(
                "booked",
                "dispatched",
                "arrived",
                "awaiting_payment",
                "paid",
                "closed",
                "cancelled",
                name="bookingstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("status_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "close_reason",
            sa.Enum(
                "completed",
                "nothing_kept",
                "no_show",
                "unpaid",
                name="closereason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("offer_code", sa.Text(), nullable=True),
        sa.Column("offer_percent", sa.Integer(), nullable=False),
        sa.Column("offer_max_off_paise", sa.Integer(), nullable=False),
        sa.Column("paid_amount_paise", sa.Integer(), nullable=True),
        sa.Column("reminder_sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["address_id"],
            ["addresses.id"],
            name=op.f("fk_bookings_address_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(["parent_id"], ["profiles.id"], name=op.f("fk_bookings_parent_id")),
        sa.ForeignKeyConstraint(["rider_id"], ["profiles.id"], name=op.f("fk_bookings_rider_id")),
        sa.ForeignKeyConstraint(["slot_id"], ["slots.id"], name=op.f("fk_bookings_slot_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bookings")),
        sa.UniqueConstraint("booking_number", name=op.f("uq_bookings_booking_number")),
        sa.UniqueConstraint(
            "parent_id", "idempotency_key", name=op.f("uq_bookings_parent_id_idempotency_key")
        ),
    )
    op.create_index(op.f("ix_bookings_address_id"), "bookings", ["address_id"], unique=False)
    op.create_index(op.f("ix_bookings_slot_id"), "bookings", ["slot_id"], unique=False)
    op.create_index(
        op.f("ix_bookings_status_status_changed_at"),
        "bookings",
        ["status", "status_changed_at"],
        unique=False,
    )
    op.create_index(
        "uq_bookings_open_per_parent",
        "bookings",
        ["parent_id"],
        unique=True,
        postgresql_where=sa.text(
            "status IN ('booked', 'dispatched', 'arrived', 'awaiting_payment')"
        ),
    )
    op.create_table(
        "pieces",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("look_id", sa.Uuid(), nullable=False),
        sa.Column("sku", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("fabric", sa.Text(), nullable=False),
        sa.Column("image", sa.Text(), nullable=False),
        sa.Column("hsn_code", sa.Text(), nullable=False),
        sa.Column("size_code", sa.Text(), nullable=False),
        sa.Column("price_paise", sa.Integer(), nullable=False),
        sa.Column("stock", sa.Integer(), nullable=False),
        sa.CheckConstraint("price_paise >= 100", name=op.f("ck_pieces_price_at_least_one_rupee")),
        sa.CheckConstraint("stock >= 0", name=op.f("ck_pieces_stock_not_negative")),
        sa.ForeignKeyConstraint(["look_id"], ["looks.id"], name=op.f("fk_pieces_look_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pieces")),
        sa.UniqueConstraint(
            "look_id", "size_code", "name", name=op.f("uq_pieces_look_id_size_code_name")
        ),
        sa.UniqueConstraint("sku", name=op.f("uq_pieces_sku")),
    )
    op.create_table(
        "bag_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=False),
        sa.Column("child_id", sa.Uuid(), nullable=False),
        sa.Column("piece_id", sa.Uuid(), nullable=False),
        sa.Column("added_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.ForeignKeyConstraint(["child_id"], ["children.id"], name=op.f("fk_bag_items_child_id")),
        sa.ForeignKeyConstraint(
            ["parent_id"], ["profiles.id"], name=op.f("fk_bag_items_parent_id")
        ),
        sa.ForeignKeyConstraint(["piece_id"], ["pieces.id"], name=op.f("fk_bag_items_piece_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bag_items")),
        sa.UniqueConstraint("child_id", "piece_id", name=op.f("uq_bag_items_child_id_piece_id")),
    )
    op.create_index(op.f("ix_bag_items_parent_id"), "bag_items", ["parent_id"], unique=False)
    op.create_table(
        "booking_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("child_id", sa.Uuid(), nullable=True),
        sa.Column("piece_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("size_code", sa.Text(), nullable=False),
        sa.Column("image", sa.Text(), nullable=False),
        sa.Column("hsn_code", sa.Text(), nullable=False),
        sa.Column("price_paise", sa.Integer(), nullable=False),
        sa.Column(
            "outcome",
            sa.Enum(
                "pending", "kept", "returned", name="itemoutcome", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_booking_items_booking_id")
        ),
        sa.ForeignKeyConstraint(
            ["child_id"],
            ["children.id"],
            name=op.f("fk_booking_items_child_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["piece_id"], ["pieces.id"], name=op.f("fk_booking_items_piece_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_booking_items")),
    )
    op.create_index(
        op.f("ix_booking_items_booking_id"), "booking_items", ["booking_id"], unique=False
    )
    op.create_index(op.f("ix_booking_items_child_id"), "booking_items", ["child_id"], unique=False)
    op.create_table(
        "booking_transitions",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "booked",
                "dispatched",
                "arrived",
                "awaiting_payment",
                "paid",
                "closed",
                "cancelled",
                name="bookingstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_booking_transitions_booking_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_booking_transitions")),
    )
    op.create_index(
        op.f("ix_booking_transitions_booking_id"),
        "booking_transitions",
        ["booking_id"],
        unique=False,
    )
    op.create_table(
        "help_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("message_number", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=True),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("open", "answered", name="helpmessagestatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("reply_text", sa.Text(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_help_messages_booking_id")
        ),
        sa.ForeignKeyConstraint(
            ["profile_id"], ["profiles.id"], name=op.f("fk_help_messages_profile_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_help_messages")),
        sa.UniqueConstraint("message_number", name=op.f("uq_help_messages_message_number")),
    )
    op.create_index(
        op.f("ix_help_messages_profile_id"), "help_messages", ["profile_id"], unique=False
    )
    op.create_index(op.f("ix_help_messages_sent_at"), "help_messages", ["sent_at"], unique=False)
    op.create_table(
        "invoices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("booking_number", sa.Integer(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("issued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("seller_name", sa.Text(), nullable=False),
        sa.Column("seller_address", sa.Text(), nullable=False),
        sa.Column("seller_gstin", sa.Text(), nullable=False),
        sa.Column("buyer_name", sa.Text(), nullable=False),
        sa.Column("buyer_phone", sa.Text(), nullable=False),
        sa.Column("buyer_address", sa.Text(), nullable=False),
        sa.Column("discount_paise", sa.Integer(), nullable=False),
        sa.Column("coins_used", sa.Integer(), nullable=False),
        sa.Column("total_paise", sa.Integer(), nullable=False),
        sa.Column("pdf_path", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_invoices_booking_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invoices")),
        sa.UniqueConstraint("booking_id", name=op.f("uq_invoices_booking_id")),
        sa.UniqueConstraint("number", name=op.f("uq_invoices_number")),
    )
    op.create_index(op.f("ix_invoices_issued_at"), "invoices", ["issued_at"], unique=False)
    op.create_table(
        "payment_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("short_code", sa.Text(), nullable=False),
        sa.Column("kept_item_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("subtotal_paise", sa.Integer(), nullable=False),
        sa.Column("discount_paise", sa.Integer(), nullable=False),
        sa.Column("amount_paise", sa.Integer(), nullable=False),
        sa.Column("coins_used", sa.Integer(), nullable=False),
        sa.Column("gateway_order_id", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "paid",
                "failed",
                "expired",
                name="paymentrequeststatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_payment_requests_booking_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payment_requests")),
        sa.UniqueConstraint("short_code", name=op.f("uq_payment_requests_short_code")),
    )
    op.create_index(
        op.f("ix_payment_requests_booking_id"), "payment_requests", ["booking_id"], unique=False
    )
    op.create_index(
        "uq_payment_requests_payable_per_booking",
        "payment_requests",
        ["booking_id"],
        unique=True,
        postgresql_where=sa.text("status IN ('open', 'failed')"),
    )
    op.create_table(
        "fit_feedback",
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "too_small", "too_large", "disliked", name="fitreason", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["item_id"], ["booking_items.id"], name=op.f("fk_fit_feedback_item_id")
        ),
        sa.PrimaryKeyConstraint("item_id", name=op.f("pk_fit_feedback")),
    )
    op.create_table(
        "invoice_lines",
        sa.Column("invoice_id", sa.Uuid(), nullable=False),
        sa.Column("line_number", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("size_code", sa.Text(), nullable=False),
        sa.Column("hsn_code", sa.Text(), nullable=False),
        sa.Column("price_paise", sa.Integer(), nullable=False),
        sa.Column("net_paise", sa.Integer(), nullable=False),
        sa.Column("tax_percent", sa.Integer(), nullable=False),
        sa.Column("taxable_paise", sa.Integer(), nullable=False),
        sa.Column("cgst_paise", sa.Integer(), nullable=False),
        sa.Column("sgst_paise", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["invoice_id"], ["invoices.id"], name=op.f("fk_invoice_lines_invoice_id")
        ),
        sa.PrimaryKeyConstraint("invoice_id", "line_number", name=op.f("pk_invoice_lines")),
    )
    op.create_table(
        "payment_attempts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("payment_request_id", sa.Uuid(), nullable=False),
        sa.Column("use_coins", sa.Boolean(), nullable=False),
        sa.Column("coins_used", sa.Integer(), nullable=False),
        sa.Column("amount_paise", sa.Integer(), nullable=False),
        sa.Column("gateway_order_id", sa.Text(), nullable=False),
        sa.Column("checkout_url", sa.Text(), nullable=True),
        sa.Column("captured_paise", sa.Integer(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "failed",
                "cancelled",
                "succeeded",
                "refund_due",
                "refunded",
                "refund_failed",
                name="attemptstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "amount_paise >= 100", name=op.f("ck_payment_attempts_amount_at_least_one_rupee")
        ),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_payment_attempts_booking_id")
        ),
        sa.ForeignKeyConstraint(
            ["payment_request_id"],
            ["payment_requests.id"],
            name=op.f("fk_payment_attempts_payment_request_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payment_attempts")),
        sa.UniqueConstraint("gateway_order_id", name=op.f("uq_payment_attempts_gateway_order_id")),
    )
    op.create_index(
        op.f("ix_payment_attempts_booking_id"), "payment_attempts", ["booking_id"], unique=False
    )
    op.create_index(
        op.f("ix_payment_attempts_status_created_at"),
        "payment_attempts",
        ["status", "created_at"],
        unique=False,
    )
    op.create_index(
        "uq_payment_attempts_pending_per_booking",
        "payment_attempts",
        ["booking_id"],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.bulk_insert(
        occasions,
        [
            {"id": occasion_id, "title": title, "sort": sort}
            for sort, (occasion_id, title) in enumerate(OCCASION_TITLES.items())
        ],
    )


def downgrade() -> None:
    op.drop_index(
        "uq_payment_attempts_pending_per_booking",
        table_name="payment_attempts",
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.drop_index(op.f("ix_payment_attempts_status_created_at"), table_name="payment_attempts")
    op.drop_index(op.f("ix_payment_attempts_booking_id"), table_name="payment_attempts")
    op.drop_table("payment_attempts")
    op.drop_table("invoice_lines")
    op.drop_table("fit_feedback")
    op.drop_index(
        "uq_payment_requests_payable_per_booking",
        table_name="payment_requests",
        postgresql_where=sa.text("status IN ('open', 'failed')"),
    )
    op.drop_index(op.f("ix_payment_requests_booking_id"), table_name="payment_requests")
    op.drop_table("payment_requests")
    op.drop_index(op.f("ix_invoices_issued_at"), table_name="invoices")
    op.drop_table("invoices")
    op.drop_index(op.f("ix_help_messages_sent_at"), table_name="help_messages")
    op.drop_index(op.f("ix_help_messages_profile_id"), table_name="help_messages")
    op.drop_table("help_messages")
    op.drop_index(op.f("ix_booking_transitions_booking_id"), table_name="booking_transitions")
    op.drop_table("booking_transitions")
    op.drop_index(op.f("ix_booking_items_child_id"), table_name="booking_items")
    op.drop_index(op.f("ix_booking_items_booking_id"), table_name="booking_items")
    op.drop_table("booking_items")
    op.drop_index(op.f("ix_bag_items_parent_id"), table_name="bag_items")
    op.drop_table("bag_items")
    op.drop_table("pieces")
    op.drop_index(
        "uq_bookings_open_per_parent",
        table_name="bookings",
        postgresql_where=sa.text(
            "status IN ('booked', 'dispatched', 'arrived', 'awaiting_payment')"
        ),
    )
    op.drop_index(op.f("ix_bookings_status_status_changed_at"), table_name="bookings")
    op.drop_index(op.f("ix_bookings_slot_id"), table_name="bookings")
    op.drop_index(op.f("ix_bookings_address_id"), table_name="bookings")
    op.drop_table("bookings")
    op.drop_table("reward_entries")
    op.drop_index(op.f("ix_looks_occasion_id_look_code"), table_name="looks")
    op.drop_table("looks")
    op.drop_table("gift_redemptions")
    op.drop_table("children")
    op.drop_index(op.f("ix_auth_sessions_profile_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_table("addresses")
    op.drop_table("slots")
    op.drop_table("slot_templates")
    op.drop_table("sign_in_codes")
    op.drop_table("service_areas")
    op.drop_index(op.f("ix_rate_limit_events_key_created_at"), table_name="rate_limit_events")
    op.drop_table("rate_limit_events")
    op.drop_index(
        "ix_profiles_riders", table_name="profiles", postgresql_where=sa.text("role = 'rider'")
    )
    op.drop_index(op.f("ix_profiles_referred_by"), table_name="profiles")
    op.drop_table("profiles")
    op.drop_table("offers")
    op.drop_table("occasions")
    op.drop_table("invoice_counters")
    op.drop_table("gifts")
    op.drop_table("deleted_phones")
    op.drop_table("closed_dates")
