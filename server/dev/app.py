from flask import Flask

from dev import routes
from dev.fake_gateway import FakeGateway
from dev.fake_sms import FakeSmsSender
from potli.app import create_app
from potli.core.config import Settings
from potli.core.protocols import Adapters


def create_fake_adapters(settings: Settings) -> Adapters:
    return Adapters(
        sms_sender=FakeSmsSender(settings.storage_directory),
        payment_gateway=FakeGateway(settings.storage_directory),
    )


def create_dev_app(settings: Settings) -> Flask:
    app = create_app(settings, create_fake_adapters(settings))
    app.register_blueprint(routes.blueprint)
    app.config["PUBLIC_ENDPOINTS"] |= routes.PUBLIC_ENDPOINTS
    return app
