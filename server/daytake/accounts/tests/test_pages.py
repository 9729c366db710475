import pytest


@pytest.mark.parametrize(
    ("path", "heading"),
    [
        ("/terms", "Terms of use"),
        ("/privacy", "Privacy policy"),
        ("/delete-account", "Delete your account"),
    ],
)
def test_page_is_public_and_names_the_support_address(client, settings, path, heading):
    html = client.get(path).text

    assert f"<h1>{heading}</h1>" in html
    assert settings.OPERATOR_CONTACT_EMAIL in html


def test_apple_association_file_lists_the_app(client, settings):
    settings.PASSKEY_IOS_APP_ID = "TEAM.app.daytake"

    response = client.get("/.well-known/apple-app-site-association")

    assert response.json() == {"webcredentials": {"apps": ["TEAM.app.daytake"]}}


def test_android_asset_links_list_every_signing_certificate(client, settings):
    settings.PASSKEY_ANDROID_FINGERPRINTS = ["AA:BB", "CC:DD"]

    [statement] = client.get("/.well-known/assetlinks.json").json()

    assert "delegate_permission/common.get_login_creds" in statement["relation"]
    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": settings.PASSKEY_ANDROID_PACKAGE_NAME,
        "sha256_cert_fingerprints": ["AA:BB", "CC:DD"],
    }
