from rest_framework.views import APIView


class PublicAPIView(APIView):
    """A view that needs neither a session nor an entitlement."""

    authentication_classes = ()
    permission_classes = ()
    # The default limits count by user. Sign-in routes count by IP address in accounts.rate_limits.
    throttle_classes = ()
