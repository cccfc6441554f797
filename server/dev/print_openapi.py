"""Prints the OpenAPI document. It needs no database."""

import json

from dev.app import create_fake_adapters
from dev.settings import load_dev_settings
from potli.app import create_app
from potli.blueprints import PUBLIC_ENDPOINTS
from potli.core.routing import openapi


def print_openapi() -> None:
    settings = load_dev_settings()
    with create_app(settings, create_fake_adapters(settings)).app_context():
        document = openapi.spec

    public_operation_ids = {endpoint.partition(".")[2] for endpoint in PUBLIC_ENDPOINTS}
    for path_item in document["paths"].values():
        for operation in path_item.values():
            if operation["operationId"] in public_operation_ids:
                operation["security"] = []
    print(json.dumps(document, indent=2))


if __name__ == "__main__":
    print_openapi()
