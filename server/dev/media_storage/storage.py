from django.core.files.storage import FileSystemStorage


class DiskMediaStorage(FileSystemStorage):
    pass
