from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models

from daytake.common.models import BaseModel


class User(BaseModel, AbstractBaseUser):
    email = models.EmailField(unique=True)

    objects = BaseUserManager["User"]()

    USERNAME_FIELD = "email"

    def __str__(self) -> str:
        return str(self.id)


class DeviceSession(BaseModel):
    """One device's sign-in. Only the hash of its bearer token is stored."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="sessions")
    token_hash = models.CharField(max_length=64, unique=True)
