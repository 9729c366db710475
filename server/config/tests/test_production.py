"""Runs the production settings on a copy of the server that has no development code."""

import os
import runpy
import shutil
import subprocess
import sys
import tomllib
from importlib import metadata
from unittest import mock

import pytest
from django.core.exceptions import ImproperlyConfigured
from packaging.utils import canonicalize_name

from config.env import SERVER_DIRECTORY

SECRETS = {
    "APP_STORE_PRIVATE_KEY": "key",
    "DATABASE_URL": "postgres://127.0.0.1:1/daytake",
    "EMAIL_URL": "smtp://127.0.0.1:1",
    "INSTAGRAM_APP_SECRET": "secret",
    "INSTAGRAM_ENCRYPTION_KEYS": "key",
    "PLAY_PRIVATE_KEY": "key",
    "REDIS_URL": "redis://127.0.0.1:1",
    "S3_ACCESS_KEY_ID": "key",
    "S3_SECRET_ACCESS_KEY": "secret",
    "SECRET_KEY": "0123456789" * 5,
}
ENVIRONMENT = {
    **SECRETS,
    "APPLE_TEAM_ID": "TEAM",
    "APP_STORE_BUNDLE_ID": "app.daytake",
    "APP_STORE_ISSUER_ID": "issuer",
    "APP_STORE_KEY_ID": "key",
    "COACH_FEED_URLS": "https://feeds.test/?q={topic}",
    "DEFAULT_FROM_EMAIL": "hello@daytake.test",
    "DJANGO_SETTINGS_MODULE": "config.settings.production",
    "INSTAGRAM_APP_ID": "1",
    "INSTAGRAM_CONFIG_ID": "1",
    "OPERATOR_CONTACT_EMAIL": "hello@daytake.test",
    "OPERATOR_NAME": "Daytake",
    "PASSKEY_ANDROID_FINGERPRINTS": "AB",
    "PLAY_PACKAGE_NAME": "app.daytake",
    "PLAY_SERVICE_ACCOUNT_EMAIL": "billing@daytake.test",
    "PUBLIC_URL": "https://api.daytake.test",
    "S3_BUCKET": "media",
    "S3_REGION": "us-east-1",
}
ENTRY_POINT_SCRIPT = """
import sys
sys.modules.update(dict.fromkeys(sys.argv[1:]))  # Importing these raises ImportError.

import config.asgi, config.urls, daytake.speech.engine
from config.celery import app
from django.core.files.storage import default_storage

app.loader.import_default_modules()
print(default_storage.get_download_url("reel.mp4", expires_in_seconds=60))
"""
REQUEST_SCRIPT = """
import django
django.setup()
from django.test import Client

balancer = Client(headers={"Host": "10.0.0.5"})
phone = Client(headers={"Host": "api.daytake.test", "X-Forwarded-Proto": "https"})
responses = [balancer.get("/health"), balancer.get("/terms"), phone.get("/terms")]
responses.append(phone.post("/dev/sign-in/test-login"))
print([response.status_code for response in responses])
"""


@pytest.fixture(scope="module")
def run_python(tmp_path_factory):
    directory = tmp_path_factory.mktemp("release")
    for package in ("config", "daytake"):
        ignore = shutil.ignore_patterns("tests")
        shutil.copytree(SERVER_DIRECTORY / package, directory / package, ignore=ignore)
    shutil.copy(SERVER_DIRECTORY / "manage.py", directory)

    def run_python(*arguments):
        command = [sys.executable, *arguments]
        result = subprocess.run(
            command, cwd=directory, env=ENVIRONMENT, capture_output=True, text=True, timeout=120
        )
        assert result.returncode == 0, result.stderr
        return result.stdout

    return run_python


def list_modules_outside_main_group():
    packages = tomllib.loads((SERVER_DIRECTORY / "poetry.lock").read_text())["package"]
    main_names = {package["name"] for package in packages if "main" in package["groups"]}
    return [
        module
        for module, names in metadata.packages_distributions().items()
        if main_names.isdisjoint(map(canonicalize_name, names))
    ]


def load_settings(environment):
    """Import the settings anew, without changing the loaded ones."""
    with mock.patch.dict(os.environ, environment, clear=True), mock.patch.dict(sys.modules):
        for name in [name for name in sys.modules if name.startswith("config.settings.")]:
            del sys.modules[name]
        runpy.run_module("config.settings.production")


def test_deploy_check_passes(run_python):
    output = run_python("manage.py", "check", "--deploy", "--fail-level", "WARNING")

    assert "no issues" in output


def test_entry_points_need_only_the_main_dependency_group(run_python):
    output = run_python("-c", ENTRY_POINT_SCRIPT, *list_modules_outside_main_group())

    assert "X-Amz-Signature=" in output


def test_only_health_and_public_host_routes_are_served(run_python):
    assert run_python("-c", REQUEST_SCRIPT).endswith("[200, 400, 200, 404]\n")


@pytest.mark.parametrize("name", SECRETS)
def test_missing_secret_is_named_at_start_up(name):
    environment = {key: value for key, value in ENVIRONMENT.items() if key != name}

    with pytest.raises(ImproperlyConfigured, match=name):
        load_settings(environment)


@pytest.mark.parametrize("name", SECRETS)
def test_empty_secret_is_named_at_start_up(name):
    with pytest.raises(ImproperlyConfigured, match=name):
        load_settings({**ENVIRONMENT, name: ""})
