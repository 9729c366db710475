from celery import shared_task

from daytake.accounts.codes import delete_expired_codes
from daytake.accounts.passkeys import delete_expired_challenges


@shared_task
def delete_expired_sign_in_data() -> None:
    delete_expired_codes()
    delete_expired_challenges()
