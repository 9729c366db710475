from daytake.billing.tests.factories import EntitlementFactory
from daytake.profiles.tests.factories import ProfileFactory


def create_subscriber(**profile_fields):
    """Return an onboarded user with an active entitlement."""
    user = ProfileFactory(**profile_fields).user
    EntitlementFactory(user=user)
    return user
