"""HTTP requests whose failures disclose nothing that was sent."""

from collections.abc import Callable

import httpx

# Below the 15 seconds after which the app offers a retry.
TIMEOUT = httpx.Timeout(8, connect=3)


def send_request(
    client: httpx.Client,
    request: httpx.Request,
    *,
    service_name: str,
    error_class: Callable[[str], Exception],
) -> httpx.Response:
    """Return the response, whatever its status, or raise `error_class` if there is none."""
    try:
        return client.send(request)
    except httpx.HTTPError as error:
        error_name = type(error).__name__
    # Raised outside the handler, so that the chain omits httpx's error, which holds the request.
    raise error_class(f"The request to {service_name} failed with {error_name}.")
