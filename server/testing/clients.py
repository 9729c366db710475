from rest_framework.test import APIClient

from daytake.accounts.sessions import create_session


def create_api_client(user):
    client = APIClient()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {create_session(user=user)}")
    return client
