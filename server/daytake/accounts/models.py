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


class SignInCode(models.Model):
    """The one valid code of an email address, which need not have an account yet."""

    email = models.EmailField(unique=True)
    code_hash = models.CharField(max_length=64)
    expires_at = models.DateTimeField()
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)

    def __str__(self) -> str:
        return f"Sign-in code {self.pk}"


class Passkey(BaseModel):
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="passkeys")
    name = models.CharField(max_length=60)
    credential_id = models.BinaryField(unique=True)
    public_key = models.BinaryField()
    sign_count = models.PositiveBigIntegerField()
    last_used_at = models.DateTimeField(null=True, blank=True)


class PasskeyChallenge(BaseModel):
    """A single-use WebAuthn challenge. `user` is set for registration and null for sign-in."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, null=True, related_name="+")
    value = models.BinaryField()
    expires_at = models.DateTimeField()
