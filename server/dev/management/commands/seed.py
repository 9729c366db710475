from typing import Any

from django.core.management.base import BaseCommand
from django.db import transaction

from daytake.accounts.models import User
from dev.seeding.accounts import seed_profile
from dev.seeding.history import seed_history
from dev.store_simulator.seeding import seed_subscription


class Command(BaseCommand):
    help = "Create the test logins and their sample data, unless they exist."

    @transaction.atomic
    def handle(self, *args: Any, **options: Any) -> None:
        subscriber, created = User.objects.get_or_create(email="mara@daytake.test")
        if created:
            seed_profile(user=subscriber)
            seed_subscription(user=subscriber)
            seed_history(user=subscriber)

        non_subscriber, created = User.objects.get_or_create(email="free@daytake.test")
        if created:
            seed_profile(user=non_subscriber)
