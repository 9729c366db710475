from typing import Any

from django.dispatch import receiver

from daytake.accounts.models import User
from daytake.accounts.signals import account_deleting
from daytake.takes.cleanup import queue_object_deletion
from daytake.takes.object_keys import get_user_prefix


@receiver(account_deleting)
def delete_account_objects(user: User, **_: Any) -> None:
    queue_object_deletion(get_user_prefix(user.id))
