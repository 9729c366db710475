"""What the clients of both stores share."""

from dataclasses import dataclass
from datetime import datetime
from functools import cache
from typing import Any, TypeVar

import httpx
from pydantic import BaseModel, ConfigDict, ValidationError
from pydantic.alias_generators import to_camel

from daytake.billing.models import Status, Store

REQUEST_TIMEOUT_SECONDS = 8


class StoreUnavailableError(Exception):
    """The store gave no usable answer, which says nothing about the purchase."""


class PurchaseNotFoundError(Exception):
    """The store has no subscription of this app with the identifier."""


@dataclass(frozen=True, kw_only=True)
class StorePurchase:
    """The current state of a subscription, as the store's API returned it."""

    store: Store
    purchase_id: str
    status: Status
    product_id: str
    expires_at: datetime
    renewal_product_id: str
    # The identifier of the user who bought it. Absent from a purchase made outside the app.
    account_token: str | None
    replaced_purchase_id: str | None = None
    needs_acknowledgement: bool = False


class StoreModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)


StoreModelT = TypeVar("StoreModelT", bound=StoreModel)


def send_request(method: str, url: str, **options: Any) -> httpx.Response:
    try:
        return _get_client().request(method, url, **options)
    except httpx.HTTPError as error:
        # The URL and the original message can contain a purchase token.
        raise StoreUnavailableError(f"{method} failed with {type(error).__name__}") from None


def parse_response(response: httpx.Response, model: type[StoreModelT]) -> StoreModelT:
    if not response.is_success:
        raise StoreUnavailableError(f"Expected {model.__name__}, got HTTP {response.status_code}")
    try:
        return model.model_validate_json(response.content)
    except ValidationError:
        raise StoreUnavailableError(f"The response is not a valid {model.__name__}") from None


@cache
def _get_client() -> httpx.Client:
    return httpx.Client(timeout=REQUEST_TIMEOUT_SECONDS)
