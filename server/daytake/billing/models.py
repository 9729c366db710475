from django.db import models

from daytake.accounts.models import User
from daytake.common.models import BaseModel


class Entitlement(BaseModel):
    user = models.OneToOneField(User, on_delete=models.CASCADE, related_name="entitlement")
    active = models.BooleanField()
    product_id = models.CharField(max_length=200)
    expires_at = models.DateTimeField()
    checked_at = models.DateTimeField()
