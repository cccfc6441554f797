from flask import Blueprint, request

from potli.accounts import service
from potli.accounts.authentication import (
    get_current_profile,
    get_current_profile_id,
    get_current_session_id,
    require_parent,
)
from potli.accounts.schemas import (
    OnboardingRequest,
    ProfileRequest,
    ProfileResponse,
    SessionResponse,
    SignInCodeRequest,
    SignInCodeResponse,
    VerifyCodeRequest,
)
from potli.accounts.sessions import create_session_token, delete_session
from potli.accounts.sign_in_codes import consume_sign_in_code, send_sign_in_code
from potli.core.config import get_settings
from potli.core.routing import api_route
from potli.referrals.service import apply_referral_code

blueprint = Blueprint("accounts", __name__)


@blueprint.post("/auth/request-code")
@api_route
def request_code(json: SignInCodeRequest) -> SignInCodeResponse:
    send_sign_in_code(json.phone, ip_address=str(request.remote_addr))
    return SignInCodeResponse(
        phone=json.phone, resend_after_seconds=get_settings().code_resend_seconds
    )


@blueprint.post("/auth/verify")
@api_route
def verify_code(json: VerifyCodeRequest) -> SessionResponse:
    consume_sign_in_code(json.phone, json.code)
    profile = service.get_or_create_profile(json.phone)
    return SessionResponse(
        token=create_session_token(profile), profile=ProfileResponse.model_validate(profile)
    )


@blueprint.post("/auth/signout")
@api_route
def sign_out() -> None:
    delete_session(get_current_session_id())


@blueprint.get("/me")
@api_route
def get_profile() -> ProfileResponse:
    return ProfileResponse.model_validate(get_current_profile())


@blueprint.patch("/me")
@api_route
def update_profile(json: ProfileRequest) -> ProfileResponse:
    require_parent()
    profile = service.rename_profile(get_current_profile_id(), json.name)
    return ProfileResponse.model_validate(profile)


@blueprint.post("/me/onboarding")
@api_route
def complete_onboarding(json: OnboardingRequest) -> ProfileResponse:
    """Store the name, consent and referral code of a first sign-in. A repeat changes nothing."""
    require_parent()
    profile = service.lock_profile(get_current_profile_id())
    if not profile.is_onboarded:
        if json.referral_code:
            apply_referral_code(profile, json.referral_code)
        service.complete_onboarding(profile, json.name)
    return ProfileResponse.model_validate(profile)
