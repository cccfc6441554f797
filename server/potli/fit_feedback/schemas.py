from uuid import UUID

from pydantic import BaseModel

from potli.core.schemas import ResponseModel
from potli.fit_feedback.models import FitReason
from potli.fit_feedback.service import SizeSuggestion


class FitFeedbackRequest(BaseModel):
    reason: FitReason | None


class FitFeedbackResponse(ResponseModel):
    item_id: UUID
    reason: FitReason


class FitFeedbackListResponse(ResponseModel):
    items: list[FitFeedbackResponse]


class SizeSuggestionResponse(ResponseModel):
    items: list[SizeSuggestion]
