from storages.backends.s3 import S3Storage


class S3MediaStorage(S3Storage):  # type: ignore[misc]
    pass
