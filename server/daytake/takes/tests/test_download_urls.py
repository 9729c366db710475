import pytest
import time_machine

from daytake.takes.storage import S3MediaStorage


@pytest.mark.parametrize(
    "endpoint_url", [None, "http://storage.test:9000", "https://storage.test:443"]
)
@pytest.mark.parametrize("region_name", ["us-east-1", "eu-west-1"])
@time_machine.travel("2027-01-20", tick=False)
def test_download_url_equals_that_of_boto3(endpoint_url, region_name):
    storage = S3MediaStorage(
        bucket_name="media",
        access_key="test",
        secret_key="test",
        region_name=region_name,
        endpoint_url=endpoint_url,
        signature_version="s3v4",
    )
    key = "takes/a b+é~/reel.mp4"

    assert storage.get_download_url(key, expires_in_seconds=60) == storage.url(key, expire=60)
