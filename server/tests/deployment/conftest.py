import pytest

from tests.deployment.production import run_deployment


@pytest.fixture(scope="module")
def deployment(tmp_path_factory):
    with run_deployment(tmp_path_factory.mktemp("deployment")) as deployment:
        yield deployment
