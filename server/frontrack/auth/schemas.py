from datetime import datetime
from typing import Annotated

from pydantic import StringConstraints

from frontrack.core.schemas import ApiModel, RawText, Text

EnteredPassword = Annotated[RawText, StringConstraints(min_length=1, max_length=1000)]


class SignInRequest(ApiModel):
    email: Annotated[Text, StringConstraints(min_length=1, max_length=320, to_lower=True)]
    password: EnteredPassword


class SignInResponse(ApiModel):
    token: str
    expires_at: datetime
