from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from daytake.accounts.deletion import delete_account
from daytake.accounts.models import User


class Command(BaseCommand):
    help = "Delete an account and all its data, for a request that came by email."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email")

    def handle(self, *args: Any, email: str, **options: Any) -> None:
        user = User.objects.filter(email=email.strip().lower()).first()
        if user is None:
            raise CommandError(f"No account has the email {email!r}.")
        delete_account(user=user)
        self.stdout.write("Deleted the account.")
