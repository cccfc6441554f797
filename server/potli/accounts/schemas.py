from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, BaseModel, Field

from potli.accounts.models import Role
from potli.accounts.phones import normalize_phone
from potli.accounts.sign_in_codes import CODE_LENGTH
from potli.core.schemas import SINGLE_LINE, WITHOUT_SPACES, ResponseModel, ShortText

Phone = Annotated[ShortText, AfterValidator(normalize_phone)]
ProfileName = Annotated[str, Field(min_length=1, max_length=60), SINGLE_LINE]


class ProfileResponse(ResponseModel):
    id: UUID
    name: str
    phone: str
    role: Role
    is_onboarded: bool
    referral_code: str
    coins: int
    gems: int


class SignInCodeRequest(BaseModel):
    phone: Phone


class SignInCodeResponse(ResponseModel):
    phone: str
    resend_after_seconds: int


class VerifyCodeRequest(BaseModel):
    phone: Phone
    code: Annotated[
        str,
        Field(pattern=r"^[0-9]+$", min_length=CODE_LENGTH, max_length=CODE_LENGTH),
        WITHOUT_SPACES,
    ]


class SessionResponse(ResponseModel):
    token: str
    profile: ProfileResponse


class ProfileRequest(BaseModel):
    name: ProfileName


class OnboardingRequest(BaseModel):
    name: ProfileName
    referral_code: ShortText | None = None
    has_consented: Literal[True]
