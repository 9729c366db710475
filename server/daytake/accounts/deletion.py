from django.db import transaction

from daytake.accounts.models import SignInCode, User
from daytake.accounts.signals import account_deleting
from daytake.common.events import publish_sign_out


@transaction.atomic
def delete_account(*, user: User) -> None:
    # The lock holds back concurrent inserts that reference the user until the deletion commits.
    if not User.objects.select_for_update().filter(id=user.id).exists():
        return
    account_deleting.send(sender=User, user=user)
    publish_sign_out(user_id=user.id, session_id=None)
    SignInCode.objects.filter(email=user.email).delete()
    user.delete()
